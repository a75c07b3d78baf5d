import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { fixedColors } from '@/style/tokens';

const { coal, white, lime, sky, orange, butter } = fixedColors;

const PICTURES = {
  questions: [
    lime,
    <>
      <Path d="M58 62h38a12 12 0 0 1 12 12v12a12 12 0 0 1-9 12v11L86 98H58Z" fill={coal} />
      <Path
        d="M34 22h46a14 14 0 0 1 14 14v32a14 14 0 0 1-14 14H50L34 96V82a14 14 0 0 1-14-14V36a14 14 0 0 1 14-14Z"
        fill={white}
      />
      <Path d="M47 44c1-12 21-11 21 0 0 8-11 7-11 15M57 69v.5" />
    </>,
  ],
  queue: [
    sky,
    <>
      <Path d="M22 72h24l7 12h22l7-12h24v22a10 10 0 0 1-10 10H32a10 10 0 0 1-10-10Z" fill={white} />
      <Circle cx={64} cy={43} r={21} fill={white} />
      <Path d="m54 44 7 7 13-15" />
    </>,
  ],
  license: [
    butter,
    <>
      <Rect x={18} y={32} width={92} height={64} rx={10} fill={white} />
      <Circle cx={45} cy={56} r={7} fill={coal} />
      <Path d="M32 82c3-13 23-13 26 0M72 54h24M72 66h24M72 78h12" />
    </>,
  ],
  collaboration: [
    orange,
    <>
      <Circle cx={84} cy={46} r={12} fill={coal} />
      <Path d="M62 92c0-32 46-32 46 0Z" fill={coal} />
      <Circle cx={48} cy={48} r={15} fill={white} />
      <Path d="M20 102c0-36 56-36 56 0Z" fill={white} />
    </>,
  ],
} as const;

/** Pictures for the screens that are not tools, drawn like the tools' own. */
export function PlacePicture({ place, size = 112 }: { place: keyof typeof PICTURES; size?: number }) {
  const [ground, drawing] = PICTURES[place];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128" style={{ flexShrink: 0 }}>
      <Rect width={128} height={128} rx={24} fill={ground} />
      <G fill="none" stroke={coal} strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        {drawing}
      </G>
    </Svg>
  );
}
