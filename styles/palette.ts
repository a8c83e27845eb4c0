export type ThemeRole = 'resident' | 'staff' | 'guard' | 'partner';
export type ColorScheme = 'light' | 'dark';
export type Tone = 'success' | 'warning' | 'error' | 'info' | 'neutral';

interface RoleColors {
  /** The app bar and summary band. */
  band: string;
  /** Filled buttons and icons on cards. */
  primary: string;
  container: string;
  /** Text on `container`, and links on a card or the page. */
  onContainer: string;
}

const ROLE_COLORS: Record<ColorScheme, Record<ThemeRole, RoleColors>> = {
  light: {
    resident: { band: '#1976D2', primary: '#1976D2', container: '#E3F2FD', onContainer: '#0D5AA7' },
    staff: { band: '#6200EE', primary: '#6200EE', container: '#EFE7FE', onContainer: '#4B00B8' },
    guard: { band: '#353839', primary: '#353839', container: '#E7E9EA', onContainer: '#353839' },
    partner: { band: '#00796B', primary: '#00796B', container: '#DFF2EF', onContainer: '#005F54' },
  },
  dark: {
    resident: { band: '#12467C', primary: '#82BDF8', container: '#17324E', onContainer: '#A9D2FB' },
    staff: { band: '#3B1A82', primary: '#C3A6FF', container: '#31245A', onContainer: '#D6C3FF' },
    guard: { band: '#2A2D2F', primary: '#D3D7DA', container: '#33373B', onContainer: '#E7E9EA' },
    partner: { band: '#0A4D45', primary: '#66D0C1', container: '#123B37', onContainer: '#93E0D5' },
  },
};

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  onBand: '#FFFFFF',
  bandTile: '#00000026',
  badge: '#C62828',
  scrim: '#00000099',
  shadow: '#10182829',
  transparent: '#00000000',
  /** For QR codes, number plates and full-screen photos. */
  white: '#FFFFFF',
  black: '#000000',
  /** Full-screen fills under white text. */
  solidTones: {
    success: '#1B6E35',
    warning: '#8A5300',
    error: '#B3261E',
    info: '#0D5AA7',
    neutral: '#4A5261',
  },
};

const LIGHT_COLORS = {
  onPrimary: '#FFFFFF',
  page: '#F4F5F7',
  card: '#FFFFFF',
  border: '#E4E7EC',
  inputBorder: '#8B94A3',
  text: '#16191F',
  secondaryText: '#5B6472',
  ripple: '#16191F1F',
  star: '#B26A00',
  tones: {
    success: { text: '#1B6E35', fill: '#E3F5E8' },
    warning: { text: '#8A5300', fill: '#FFF2D6' },
    error: { text: '#B3261E', fill: '#FDE8E8' },
    info: { text: '#0D5AA7', fill: '#E3F2FD' },
    neutral: { text: '#4A5261', fill: '#ECEEF2' },
  },
  alertCard: '#FFF7F6',
  alertBorder: '#F0B9B5',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  onPrimary: '#0E1116',
  page: '#0F1216',
  card: '#1A1E25',
  border: '#2B313B',
  inputBorder: '#737D8D',
  text: '#ECEFF4',
  secondaryText: '#A5AEBC',
  ripple: '#FFFFFF1F',
  star: '#F5C15C',
  tones: {
    success: { text: '#86DBA0', fill: '#15341F' },
    warning: { text: '#F5C878', fill: '#3C2C0D' },
    error: { text: '#FFAEA7', fill: '#461B19' },
    info: { text: '#A9D2FB', fill: '#17324E' },
    neutral: { text: '#C3CAD5', fill: '#2A303A' },
  },
  alertCard: '#2A1A1B',
  alertBorder: '#6B302D',
};

export type Palette = RoleColors & typeof FIXED_COLORS & typeof LIGHT_COLORS;

export function createPalette(role: ThemeRole, scheme: ColorScheme): Palette {
  return {
    ...FIXED_COLORS,
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    ...ROLE_COLORS[scheme][role],
  };
}
