/** A status colour: `text` passes 4.5:1 on `tint` and on a card; `solid` is for fills and icons. */
export interface Tone {
  text: string;
  tint: string;
  solid: string;
}
export type ToneName = 'navy' | 'blue' | 'orange' | 'purple' | 'green' | 'red' | 'amber' | 'grey';

const light = {
  dark: false,
  header: '#151D4F',
  heroGradient: ['#151D4F', '#2A3A8A'] as [string, string],
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C4C9E4',
  headerControl: 'rgba(255,255,255,0.14)',
  primary: '#1E2B6B',
  onPrimary: '#FFFFFF',
  accent: '#F97316',
  onAccent: '#151D4F',
  link: '#4F46E5',
  chart: '#6C63FF',
  page: '#F7F8FC',
  card: '#FFFFFF',
  field: '#F9FAFB',
  selected: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#8B92A1',
  scrim: 'rgba(10,14,36,0.45)',
  strong: '#111827',
  body: '#374151',
  muted: '#626977',
  shadow: '0 2px 8px rgba(0,0,0,0.06)',
  floatingShadow: '0 6px 24px rgba(10,14,36,0.28)',
  tones: {
    navy: { text: '#1E2B6B', tint: '#EBEDF7', solid: '#1E2B6B' },
    blue: { text: '#1D4ED8', tint: '#EFF6FF', solid: '#2563EB' },
    orange: { text: '#C2410C', tint: '#FFF7ED', solid: '#EA6000' },
    purple: { text: '#4F46E5', tint: '#F0EEFF', solid: '#7C3AED' },
    green: { text: '#15803D', tint: '#F0FDF4', solid: '#059669' },
    red: { text: '#B91C1C', tint: '#FEF2F2', solid: '#EF4444' },
    amber: { text: '#B45309', tint: '#FFFBEB', solid: '#D97706' },
    grey: { text: '#4B5563', tint: '#F3F4F6', solid: '#6B7280' },
  } satisfies Record<ToneName, Tone>,
};
export type Theme = typeof light;

const dark: Theme = {
  ...light,
  dark: true,
  header: '#1A2358',
  primary: '#B4C0FF',
  onPrimary: '#10163A',
  link: '#ADA8FF',
  chart: '#948DFF',
  page: '#0B0F22',
  card: '#161B33',
  field: '#10152B',
  selected: '#232A48',
  border: '#2A3152',
  controlBorder: '#6F78A0',
  scrim: 'rgba(0,0,0,0.65)',
  strong: '#F5F6FB',
  body: '#D5D9E8',
  muted: '#A3AAC4',
  shadow: '0 2px 8px rgba(0,0,0,0.3)',
  floatingShadow: '0 6px 24px rgba(0,0,0,0.8)',
  tones: {
    navy: { text: '#B4C0FF', tint: '#232C5C', solid: '#B4C0FF' },
    blue: { text: '#93C5FD', tint: '#16294D', solid: '#60A5FA' },
    orange: { text: '#FDBA74', tint: '#3D2512', solid: '#FB923C' },
    purple: { text: '#C4BFFF', tint: '#2A2659', solid: '#A78BFA' },
    green: { text: '#86EFAC', tint: '#12332A', solid: '#34D399' },
    red: { text: '#FCA5A5', tint: '#431C26', solid: '#F87171' },
    amber: { text: '#FCD34D', tint: '#3A2E10', solid: '#FBBF24' },
    grey: { text: '#C3C8DA', tint: '#262C48', solid: '#A3AAC4' },
  },
};

export const themes = { light, dark };
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, tile: 12, card: 16, pill: 20, sheet: 24 } as const;
/** Opacities. */
export const dimmed = { pressed: 0.65, disabled: 0.45 } as const;
export const breakpoints = { sidebar: 768, desktop: 1024 } as const;
export const size = {
  touch: 44,
  header: 64,
  sidebar: 248,
  form: 720,
  page: 1280,
  shortestPage: 480,
  dialog: 480,
  listPane: 420,
} as const;
