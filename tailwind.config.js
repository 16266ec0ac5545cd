const palette = require('./lib/theme/palette.json');

const colorTokens = [...Object.keys(palette.light.base), ...Object.keys(palette.light.parts.know)];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family: with fontWeight 700, Android substitutes the system font.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeScope assigns the variables. Replacing the default colours makes a raw one a lint error.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--${token})`])),
    },
    // Line heights below 1.35 clip stacked Vietnamese tone marks on Android.
    fontSize: {
      xs: ['13px', '18px'],
      sm: ['14px', '20px'],
      base: ['16px', '23px'],
      lg: ['18px', '25px'],
      xl: ['22px', '30px'],
      '2xl': ['24px', '33px'],
      '3xl': ['32px', '44px'],
    },
    extend: {
      fontFamily: {
        normal: 'BeVietnamPro_400Regular',
        semibold: 'BeVietnamPro_600SemiBold',
        bold: 'BeVietnamPro_700Bold',
      },
      borderRadius: { card: '22px', tile: '28px' },
      maxWidth: { content: '640px' },
    },
  },
};
