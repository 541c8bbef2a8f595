import { FinderScreen } from '../screens/FinderScreen';

export const finderScreens = { Finder: FinderScreen };
