// One weight at a time: the package's index would ship all eighteen.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** By the family names that `constants/typography.ts` uses. */
export const textFonts = {
  Poppins400: Poppins_400Regular,
  Poppins500: Poppins_500Medium,
  Poppins600: Poppins_600SemiBold,
  Poppins700: Poppins_700Bold,
};

export const iconFont = Ionicons.font;
