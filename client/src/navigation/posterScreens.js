export const posterScreens = {};
