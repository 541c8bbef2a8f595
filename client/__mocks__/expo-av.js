import { pathOf, readFile } from './expo-file-system/disk';

/** Every sound made so far, each with the `status` that it was last given. */
export const sounds = [];

async function createAsync({ uri }, initialStatus) {
  const sound = {
    bytes: readFile(pathOf(uri)),
    status: { isLoaded: true, shouldPlay: false, ...initialStatus },
    async setStatusAsync(status) {
      if (!sound.status.isLoaded)
        throw new Error('Cannot complete operation because sound is not loaded.');
      return Object.assign(sound.status, status);
    },
    unloadAsync: async () => (sound.status = { isLoaded: false }),
  };
  sounds.push(sound);
  return { sound, status: sound.status };
}

export const Audio = { setAudioModeAsync: async () => {}, Sound: { createAsync } };
