import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {Divider} from '../../../components/layout/Card';
import {shadows} from '../../../theme/shadows';
import {useTheme} from '../../../theme/ThemeProvider';
import type {BookingCardProps} from './BookingCard';
import {TicketFields} from './TicketFields';
import {TicketHeading} from './TicketHeading';

/** Drawn in SVG, because iOS cannot dash a single border of a view. */
function DashedDivider() {
  const {colors} = useTheme();

  return (
    <View aria-hidden className="mx-6 bg-surface">
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray={[6, 4]}
        />
      </Svg>
    </View>
  );
}

interface TicketCardProps extends BookingCardProps {
  /** The QR code, or the reason why there is none. */
  children: ReactNode;
}

export function TicketCard({booking, currentTime, children}: TicketCardProps) {
  return (
    <View>
      <View className="rounded-card bg-surface" style={shadows.raised}>
        <TicketHeading booking={booking} currentTime={currentTime} />
      </View>
      <DashedDivider />
      <View className="gap-3 rounded-card bg-surface p-4 pt-3" style={shadows.raised}>
        <View className="items-center gap-1">{children}</View>
        <Divider />
        <TicketFields booking={booking} />
      </View>
    </View>
  );
}
