export const accountSweeps = {};
