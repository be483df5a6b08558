import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {applyOpacity, type Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';

interface GradientCardProps {
  startTone: Tone;
  endTone: Tone;
  children: ReactNode;
  /** Sets the padding and the layout of `children`. */
  className?: string;
}

/** A feature card whose border and corners are tinted with two tones. */
export function GradientCard({startTone, endTone, children, className}: GradientCardProps) {
  const {colors} = useTheme();
  const start = colors[`${startTone}Fill`];
  const end = colors[`${endTone}Fill`];
  const borderStops = [start, colors.border, end];
  const fillStops = [
    applyOpacity(start, 0.2),
    `${applyOpacity(start, 0)} 45%`,
    `${applyOpacity(end, 0)} 60%`,
    applyOpacity(end, 0.2),
  ];

  return (
    <View
      className="overflow-hidden rounded-card p-[1.5px]"
      style={{backgroundImage: `linear-gradient(135deg, ${borderStops.join(', ')})`}}>
      <View
        className={clsx('overflow-hidden rounded-[22.5px] bg-surface', className)}
        style={{backgroundImage: `linear-gradient(135deg, ${fillStops.join(', ')})`}}>
        {children}
      </View>
    </View>
  );
}
