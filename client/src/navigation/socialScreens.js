export const socialScreens = {};
