import { Platform } from 'react-native';

export const fontFiles = {
  Poppins400: require('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf') as number,
  Poppins500: require('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf') as number,
  Poppins600: require('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf') as number,
  Poppins700: require('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf') as number,
  Ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf') as number,
};

const fallback = Platform.select({ web: ', system-ui, sans-serif', default: '' });
const face = (weight: 400 | 500 | 600 | 700, fontSize: number, lineHeight: number) => ({
  fontFamily: `Poppins${weight}${fallback}`,
  fontSize,
  lineHeight,
});

export const typography = {
  display: face(700, 30, 38),
  hero: face(700, 22, 30),
  title: face(700, 17, 24),
  heading: face(600, 15, 22),
  strong: face(600, 14, 20),
  body: face(400, 14, 20),
  nav: face(500, 15, 22),
  label: face(600, 13, 18),
  caption: face(400, 12, 17),
  tag: face(600, 11, 16),
  // Under 16, iOS Safari zooms the page when a field takes focus.
  input: face(400, 16, 22),
};
export type TextVariant = keyof typeof typography;
