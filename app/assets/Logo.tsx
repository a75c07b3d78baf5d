import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/style/theme';

/** A capsule that is also a speech bubble. */
export function Logo({ width }: { width: number }) {
  const { lime, ink, coal, page } = useColors();
  return (
    <Svg aria-hidden width={width} height={width * 0.65} viewBox="0 0 100 65">
      <Path d="M49 0H26A26 26 0 0 0 14 49L9 62q-1 4 3 2l19-12h18Z" fill={lime} />
      <Path d="M52 0h22a26 26 0 0 1 0 52H52Z" fill={ink} />
      <Path
        d="M21 20c0-10 16-10 16 0 0 6-8 5-8 12"
        fill="none"
        stroke={coal}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={29} cy={40.5} r={3} fill={coal} />
      <Path d="M74 17v18M65 26h18" stroke={page} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}
