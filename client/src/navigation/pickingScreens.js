export const pickingScreens = {};
