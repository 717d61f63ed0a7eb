const { TEXT_SIZES, THEME_COLORS } = require('./constants/theme');

// ThemeScope sets one CSS variable for each colour token.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.tsx', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    fontSize: TEXT_SIZES,
    fontFamily: {
      geist: ['Geist_400Regular'],
      'geist-medium': ['Geist_500Medium'],
      'geist-semibold': ['Geist_600SemiBold'],
      'geist-bold': ['Geist_700Bold'],
      'geist-extrabold': ['Geist_800ExtraBold'],
      fraunces: ['Fraunces_400Regular_Italic'],
    },
    extend: {
      colors,
      borderRadius: { card: '16px', control: '12px' },
      spacing: { touch: '44px', button: '52px' },
    },
  },
};
