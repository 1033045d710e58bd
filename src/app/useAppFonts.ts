import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_500Medium_Italic } from '@expo-google-fonts/plus-jakarta-sans/500Medium_Italic';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import { FONTS } from '../constants/typography';

/** True once loading has ended. After a failure the app still starts, in the system font. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    ...Feather.font,
    [FONTS.medium]: PlusJakartaSans_500Medium,
    [FONTS.italic]: PlusJakartaSans_500Medium_Italic,
    [FONTS.semiBold]: PlusJakartaSans_600SemiBold,
    [FONTS.bold]: PlusJakartaSans_700Bold,
    [FONTS.extraBold]: PlusJakartaSans_800ExtraBold,
    [FONTS.serif]: SourceSerif4_400Regular,
    [FONTS.serifBold]: SourceSerif4_600SemiBold,
  });
  return areLoaded || error !== null;
}
