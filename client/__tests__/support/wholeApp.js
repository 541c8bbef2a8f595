// Import this first to render `App`: it stands in for the native parts that only the root uses.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-linking', () => ({ createURL: (path) => `triproute:/${path}` }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
