export const finderScreens = {};
