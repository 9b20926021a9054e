import Svg, { G, Path } from 'react-native-svg';
import { brandColors } from '../../theme/palette';

export function BrandMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Path
        d="M48 18c2 10 14 17 14 31a14 14 0 0 1-28 0c0-6 3-10 6-13 0 4 2 6 4 7-1-9 0-18 4-25Z"
        fill={brandColors.flame}
      />
      <Path
        d="M35 67h26l-8 9-2 14h-6l-2-14Z"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <G stroke={color} strokeWidth={5} strokeLinecap="round">
        <Path d="M24 33a28 28 0 0 0 0 28M72 33a28 28 0 0 1 0 28" />
        <Path
          d="M12 25a42 42 0 0 0 0 44M84 25a42 42 0 0 1 0 44"
          opacity={0.5}
        />
      </G>
    </Svg>
  );
}
