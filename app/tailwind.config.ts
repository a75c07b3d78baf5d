import type { Config } from 'tailwindcss';
import defaults from 'tailwindcss/defaultTheme';
import {
  colorVariable,
  fixedColors,
  fontSizes,
  lightColors,
  radii,
  rems,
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
    fontSize: mapValues(fontSizes, ([size, lineHeight]): [string, string] => [rems(size), rems(lineHeight)]),
    // In pixels: as on a phone, larger text leaves the gaps as they are.
    spacing: mapValues({ ...defaults.spacing }, (size) =>
      size.endsWith('rem') ? pixels(parseFloat(size) * 16) : size,
    ),
    extend: {
      borderRadius: mapValues(radii, pixels),
      spacing: mapValues(spacing, pixels),
      fontFamily: { round: [TITLE_FONT] },
    },
  },
} satisfies Config;
