export type Tone = 'neutral' | 'good' | 'warn' | 'bad' | 'info';

/** `ink` is for text and icons, on a card or on `wash`. `solid` is for bars and strips. */
type Tones = Record<Tone, { ink: string; wash: string; solid: string }>;

const lightTones: Tones = {
  neutral: { ink: '#4B5563', wash: '#F0F2F4', solid: '#9CA3AF' },
  good: { ink: '#256D2A', wash: '#E8F5E9', solid: '#4CAF50' },
  warn: { ink: '#8A4B00', wash: '#FFF3E0', solid: '#FF9800' },
  bad: { ink: '#B71C1C', wash: '#FFEBEE', solid: '#E53935' },
  info: { ink: '#0D579F', wash: '#E3F2FD', solid: '#2196F3' },
};

const darkTones: Tones = {
  neutral: { ink: '#C2CAD3', wash: '#28323A', solid: '#6B7280' },
  good: { ink: '#8FD694', wash: '#193722', solid: '#4CAF50' },
  warn: { ink: '#FFC46B', wash: '#3B2B10', solid: '#FF9800' },
  bad: { ink: '#FFA39E', wash: '#431C1C', solid: '#EF5350' },
  info: { ink: '#90CAF9', wash: '#132F48', solid: '#2196F3' },
};

const lightColors = {
  pageTop: '#E8F5E9',
  page: '#F9FAFB',
  card: '#FFFFFF',
  line: '#E5E7EB',
  /** The edge of a field, which has to stand out more than a divider. */
  outline: '#858D99',
  text: '#111827',
  muted: '#59616E',
  /** Filled buttons. White on the mid green would fail WCAG AA. */
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  inverse: '#1F2937',
  onInverse: '#F9FAFB',
  inverseAccent: '#A5D6A7',
  pressed: 'rgba(17, 24, 39, 0.10)',
  scrim: 'rgba(17, 24, 39, 0.50)',
  sidebar: '#1B5E20',
  sidebarActive: '#2E7D32',
  sidebarText: '#FFFFFF',
  sidebarMuted: '#C8E6C9',
};

const darkColors: typeof lightColors = {
  pageTop: '#10231A',
  page: '#0D1317',
  card: '#192127',
  line: '#2C363F',
  outline: '#77828E',
  text: '#F3F4F6',
  muted: '#A3ADB8',
  primary: '#81C784',
  onPrimary: '#0A2410',
  inverse: '#E5E7EB',
  onInverse: '#111827',
  inverseAccent: '#1B5E20',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  sidebar: '#0E2B14',
  sidebarActive: '#1B5E20',
  sidebarText: '#FFFFFF',
  sidebarMuted: '#A5D6A7',
};

export interface Scheme {
  dark: boolean;
  colors: typeof lightColors;
  tones: Tones;
  shadow: string;
}

export const lightScheme: Scheme = {
  dark: false,
  colors: lightColors,
  tones: lightTones,
  shadow: '0 1px 4px rgba(17, 24, 39, 0.10)',
};

export const darkScheme: Scheme = {
  dark: true,
  colors: darkColors,
  tones: darkTones,
  shadow: '0 0 0 1px rgba(255, 255, 255, 0.05)',
};
