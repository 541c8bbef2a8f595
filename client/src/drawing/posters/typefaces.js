import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { fonts } from '../../theme';
import { fontFiles } from '../../theme/fontFiles';

const inter = (family, widths) => ({ family, file: fontFiles[family], widths });

/** `widths` are in ems, a little generous: of thin, small, capital and broad letters. */
export const TYPEFACES = {
  plain: inter(fonts.regular, [0.31, 0.58, 0.68, 0.95]),
  strong: inter(fonts.semibold, [0.33, 0.6, 0.7, 0.99]),
  heavy: inter(fonts.bold, [0.35, 0.62, 0.73, 1.04]),
  serif: {
    family: 'PlayfairDisplay_700Bold',
    file: PlayfairDisplay_700Bold,
    widths: [0.33, 0.56, 0.7, 0.97],
  },
  narrow: {
    family: 'Oswald_600SemiBold',
    file: Oswald_600SemiBold,
    widths: [0.29, 0.47, 0.54, 0.73],
  },
  script: { family: 'Caveat_700Bold', file: Caveat_700Bold, widths: [0.27, 0.41, 0.55, 0.72] },
  mono: {
    family: 'JetBrainsMono_500Medium',
    file: JetBrainsMono_500Medium,
    widths: [0.6, 0.6, 0.6, 0.6],
  },
};
