export const studioScreens = {};
