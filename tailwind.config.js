const { colors, fontFamilies } = require('./src/constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Android selects a weight by font family, so font-bold sets the family and not fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: { sheet: '34px', card: '24px', button: '20px', field: '18px', tile: '15px' },
      spacing: { gutter: '20px' },
    },
  },
};
