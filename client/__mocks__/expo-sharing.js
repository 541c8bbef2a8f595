import { pathOf, readFile } from './expo-file-system/disk';

/** Both systems refuse a file that cannot be read. */
export const shareAsync = jest.fn(async (uri) => {
  readFile(pathOf(uri));
});
