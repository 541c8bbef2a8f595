/** A browser shrinks pictures in workers, and needs no view for it. */
export const OffScreen = () => null;
