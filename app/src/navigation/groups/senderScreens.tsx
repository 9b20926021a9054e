export const senderScreens = <></>;
