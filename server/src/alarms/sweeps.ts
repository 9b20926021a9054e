export const alarmSweeps = {};
