import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {COLORS_BY_SCHEME} from '../../theme/colors';

const {brandFill, onFill, accent} = COLORS_BY_SCHEME.light;

export function Logo({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Rect width={120} height={120} rx={36} fill={brandFill} />
      <Path
        d="M31 42a29 29 0 0 0 58 0M60 71v23"
        fill="none"
        stroke={onFill}
        strokeWidth={15}
        strokeLinecap="round"
      />
      <Circle cx={60} cy={36} r={12} fill={accent} />
    </Svg>
  );
}
