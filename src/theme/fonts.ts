import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_400Regular_Italic } from '@expo-google-fonts/noto-serif/400Regular_Italic';
import { NotoSerif_600SemiBold } from '@expo-google-fonts/noto-serif/600SemiBold';
import { serif } from './tokens';

export const bundledFonts = {
  [serif.regular]: NotoSerif_400Regular,
  [serif.italic]: NotoSerif_400Regular_Italic,
  [serif.bold]: NotoSerif_600SemiBold,
};
