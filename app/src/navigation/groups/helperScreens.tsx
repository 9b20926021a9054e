export const helperScreens = <></>;
