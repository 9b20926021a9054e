export const realtimeSweeps = {};
