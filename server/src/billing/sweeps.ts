export const billingSweeps = {};
