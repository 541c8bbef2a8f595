export const tripScreens = {};
