import type { Config } from 'tailwindcss';
import {
  colorVariable,
  fixedColors,
  fontSizes,
  lightColors,
  radii,
  spacing,
  TITLE_FONT,
} from './style/tokens';

const mapValues = <Value, Result>(
  values: Record<string, Value>,
  map: (value: Value, name: string) => Result,
) => Object.fromEntries(Object.entries(values).map(([name, value]) => [name, map(value, name)]));
const pixels = (value: number) => `${value}px`;

export default {
  content: ['./app/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...fixedColors,
      ...mapValues(lightColors, (_, name) => `var(${colorVariable(name)})`),
    },
    fontSize: mapValues(fontSizes, ([size, lineHeight]): [string, string] => [
      pixels(size),
      pixels(lineHeight),
    ]),
    extend: {
      borderRadius: mapValues(radii, pixels),
      spacing: mapValues(spacing, pixels),
      fontFamily: { round: [TITLE_FONT] },
    },
  },
} satisfies Config;
