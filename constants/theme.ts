import type { Category } from '../domain/stores/category';

const LIGHT_COLORS = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  subtle: '#EFE9DF',
  /** The selected part of a control on `subtle`. */
  raised: '#FFFDF9',
  border: '#E7E0D4',
  foreground: '#1A1714',
  muted: '#6B645A',
  accent: '#B4451D',
  'accent-tint': '#FBE7DC',
  success: '#166B38',
  'success-tint': '#DCF3E3',
  warning: '#85560A',
  'warning-tint': '#FAEDCF',
  danger: '#B42318',
  'danger-tint': '#FCE4E1',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Record<ColorToken, string> = {
  background: '#161412',
  surface: '#211E1B',
  subtle: '#2A2622',
  raised: '#474139',
  border: '#34302B',
  foreground: '#F7F3EC',
  muted: '#A79E92',
  accent: '#E88A64',
  'accent-tint': '#3A241A',
  success: '#6FCF97',
  'success-tint': '#17301F',
  warning: '#E9BC62',
  'warning-tint': '#372B12',
  danger: '#F97066',
  'danger-tint': '#3B1D1A',
};

export const THEME_COLORS: Record<ColorScheme, Record<ColorToken, string>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The same in both schemes. Content on a tint uses the light scheme's colours. */
export const CATEGORY_COLORS: Record<Category, { tint: string; chart: string }> = {
  fashion: { tint: '#F6DDE2', chart: '#D4537E' },
  electronics: { tint: '#DDE3F6', chart: '#534AB7' },
  food: { tint: '#FAE6C4', chart: '#BA7517' },
  home_essentials: { tint: '#DCEBDC', chart: '#0F6E56' },
  professional_services: { tint: '#E7DFF3', chart: '#8A5BB8' },
  specific_products: { tint: '#D8EAF0', chart: '#2B8FD9' },
};

/** Font size and line height of each text size. */
export const TEXT_SIZES: Record<string, [string, string]> = {
  hero: ['34px', '40px'],
  display: ['28px', '34px'],
  heading: ['20px', '26px'],
  title: ['17px', '22px'],
  body: ['15px', '20px'],
  caption: ['13px', '18px'],
  label: ['11px', '14px'],
};

export const PAGE_MARGIN = 16;

export const FLOATING_SHADOW = '0 6px 20px rgba(26, 23, 20, 0.12)';

/** The dark button of Google's sign-in branding guidelines. */
export const GOOGLE_BUTTON_COLORS = { backgroundColor: '#131314', borderColor: '#8E918F' };
