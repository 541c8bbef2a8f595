export const socialScreens = {};

/** What a link opens without an account. */
export const publicScreens = {};
