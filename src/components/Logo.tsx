import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { logoColors } from '../theme/colors';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logoColors.start} />
          <Stop offset="1" stopColor={logoColors.end} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={24} fill={`url(#${gradientId})`} />
      <Path
        d="M29 74V48a24 24 0 0 1 24-24h17M44 74V56a10 10 0 0 1 10-10h8"
        fill="none"
        stroke={logoColors.stroke}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={66} cy={71} r={6} fill={logoColors.dot} />
    </Svg>
  );
}
