import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { fixedColors } from '@/style/tokens';
import type { ToolId } from '@/types/navigation';

const { coal, white, lime, sky, orange, butter } = fixedColors;
const line = {
  fill: 'none',
  stroke: coal,
  strokeWidth: 5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const PICTURES: Record<ToolId, [ground: string, drawing: ReactNode]> = {
  interactions: [
    lime,
    <>
      <G transform="rotate(-40 46 72)">
        <Path d="M46 57H27a15 15 0 0 0 0 30h19Z" fill={coal} />
        <Path d="M46 57h19a15 15 0 0 1 0 30H46Z" fill={white} />
      </G>
      <Circle cx={92} cy={86} r={19} fill={white} />
      <Path d="m83 95 18-18M88 50l5-14M100 57l11-7M76 36l-2-11" {...line} />
    </>,
  ],
  schedule: [
    sky,
    <>
      <Circle cx={60} cy={60} r={38} fill={white} />
      <Path d="M60 38v22l-14 10" {...line} />
      <G transform="rotate(-35 88 90)">
        <Rect x={62} y={78} width={52} height={24} rx={12} fill={coal} />
        <Path d="M88 82h14a8 8 0 0 1 0 16H88Z" fill={white} />
      </G>
    </>,
  ],
  paediatric: [
    orange,
    <>
      <Circle cx={29} cy={42} r={13} fill={coal} />
      <Circle cx={71} cy={42} r={13} fill={coal} />
      <Circle cx={50} cy={68} r={31} fill={white} />
      <Circle cx={39} cy={63} r={3.5} fill={coal} />
      <Circle cx={61} cy={63} r={3.5} fill={coal} />
      <Path d="M42 77q8 8 16 0" {...line} />
      <Rect x={92} y={42} width={18} height={50} rx={4} fill={white} />
      <Path d="M92 72h18v16a4 4 0 0 1-4 4H96a4 4 0 0 1-4-4Z" fill={coal} />
      <Path d="M101 92v10M101 40V26M93 26h16" {...line} />
    </>,
  ],
  audit: [
    butter,
    <>
      <Rect x={28} y={26} width={72} height={82} rx={10} fill={coal} />
      <Rect x={34} y={32} width={60} height={70} rx={5} fill={white} />
      <Rect x={48} y={18} width={32} height={20} rx={7} fill={coal} />
      <Path d="m42 54 4 4 8-8M64 55h20m-42 15 4 4 8-8M64 71h20M44 88h8m12 0h14" {...line} />
    </>,
  ],
  translation: [
    sky,
    <>
      <Rect x={22} y={26} width={54} height={16} rx={5} fill={coal} />
      <Path d="M27 45h44v52a9 9 0 0 1-9 9H36a9 9 0 0 1-9-9Z" fill={white} />
      <Path d="M37 63h14M37 76h14M37 89h10" {...line} />
      <Path
        d="M74 52h26a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12H86l-12 10V94a12 12 0 0 1-12-12V64a12 12 0 0 1 12-12Z"
        fill={coal}
      />
      <Path d="m78 83 9-21 9 21M81 77h12" {...line} stroke={white} strokeWidth={4} />
    </>,
  ],
  discharge: [
    lime,
    <>
      <Rect x={24} y={20} width={64} height={84} rx={9} fill={white} />
      <Path d="M44 33v16M36 41h16M36 64h22M36 77h16M36 90h20" {...line} />
      <Circle cx={85} cy={76} r={17} {...line} fill={white} strokeWidth={7} />
      <Path d="m98 90 11 12" {...line} strokeWidth={9} />
    </>,
  ],
  'side-effects': [
    orange,
    <>
      <Path d="M64 104C36 84 20 70 20 51a23 23 0 0 1 44-9 23 23 0 0 1 44 9c0 19-16 33-44 53Z" fill={white} />
      <Path d="M16 66h28l8-15 14 30 9-20 4 5h33" {...line} />
    </>,
  ],
  'visit-summary': [
    butter,
    <>
      <Rect x={40} y={20} width={62} height={80} rx={9} fill={coal} transform="rotate(8 71 60)" />
      <Rect x={26} y={28} width={62} height={80} rx={9} {...line} fill={white} />
      <Circle cx={45} cy={49} r={8} fill={coal} />
      <Path d="M62 49h14M38 70h38M38 82h38M38 94h20" {...line} />
    </>,
  ],
};

export function ToolPicture({ tool, size = 128 }: { tool: ToolId; size?: number | string }) {
  const [ground, drawing] = PICTURES[tool];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128" style={{ flexShrink: 0 }}>
      <Rect width={128} height={128} rx={24} fill={ground} />
      {drawing}
    </Svg>
  );
}
