export const recordingSweeps = {};
