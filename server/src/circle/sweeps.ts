export const circleSweeps = {};
