module.exports = {
  ...require('../tailwind.config'),
  content: ['../src/**/*.{ts,tsx}', './{standIns,preview}/**/*.tsx'],
};
