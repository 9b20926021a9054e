export const safetyScreens = <></>;
