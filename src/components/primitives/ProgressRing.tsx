import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {applyOpacity, type Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';

interface ProgressRingProps {
  /** The filled part, from 0 to 1. */
  fraction: number;
  tone: Tone;
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({fraction, tone, size, strokeWidth = 3, children}: ProgressRingProps) {
  const {colors} = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none'};

  return (
    <View className="items-center justify-center" style={{width: size, height: size}}>
      <View aria-hidden className="absolute">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={applyOpacity(colors.outline, 0.25)} />
          <Circle
            {...circleProps}
            stroke={colors[`${tone}Fill`]}
            strokeDasharray={[circumference * fraction, circumference]}
            strokeLinecap={fraction > 0 ? 'round' : 'butt'}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
