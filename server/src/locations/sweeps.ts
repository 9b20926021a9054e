export const locationSweeps = {};
