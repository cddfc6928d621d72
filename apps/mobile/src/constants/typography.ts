import { Platform } from 'react-native';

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
