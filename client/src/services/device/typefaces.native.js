import { loadAsync } from 'expo-font';

/** Makes `{ family, file }` typefaces ready to draw with. */
export const loadTypefaces = (typefaces) =>
  Promise.all(typefaces.map(({ family, file }) => loadAsync(family, file)));
