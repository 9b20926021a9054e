export const identitySweeps = {};
