const palette = require('./src/theme/palette.json');

const toKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

// ThemeProvider sets these variables, so one class serves both colour schemes.
const colors = Object.fromEntries(
  Object.keys({...palette.shared, ...palette.light}).map(name => [
    toKebabCase(name),
    `var(--${name})`,
  ]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {...colors, transparent: 'transparent'},
    extend: {
      borderRadius: {input: '16px', card: '24px', sheet: '28px'},
      spacing: {gutter: '20px', control: '52px'},
    },
  },
};
