export const walkSweeps = {};
