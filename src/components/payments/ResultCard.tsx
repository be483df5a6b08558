import {type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

import {useAnnouncement} from '../../hooks/accessibility/useAnnouncement';
import {type Tone} from '../../theme/colors';
import {buildRadialGradient} from '../../theme/gradients';
import {useTheme} from '../../theme/ThemeProvider';
import {Card, Divider} from '../layout/Card';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';
import type {IconName} from '../primitives/icons';

const ICON_SPRING = {duration: 500, dampingRatio: 0.5};

export interface ResultCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  /** Shown under `message`, where a short screen needs no scrolling to see it. */
  summary?: ReactNode;
  /** Shown under a divider, such as a Receipt. */
  details: ReactNode;
}

/** Scales in when it mounts. Reanimated skips the animation under reduced motion. */
function ResultIcon({tone, icon}: Pick<ResultCardProps, 'tone' | 'icon'>) {
  const {colors} = useTheme();
  const scale = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    scale.set(withSpring(1, ICON_SPRING));
  }, [scale]);

  return (
    <View className="rounded-full p-2.5" style={{backgroundColor: colors[`${tone}Tint`]}}>
      <Animated.View style={animatedStyle}>
        <Icon name={icon} size={40} color={`${tone}Fill`} isFilled />
      </Animated.View>
    </View>
  );
}

export function ResultCard({tone, icon, title, message, summary, details}: ResultCardProps) {
  const {colors} = useTheme();
  const glow = buildRadialGradient('ellipse 60% 100% at 50% 0%', colors[`${tone}Fill`], 0.24);
  useAnnouncement(`${title}\n${message}`);

  return (
    <View className="pt-9">
      <Card className="gap-4 overflow-hidden px-5 pb-5 pt-12">
        <View className="absolute end-0 start-0 top-0 h-32" style={{backgroundImage: glow}} />
        <View aria-live="polite" className="gap-2">
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {summary}
        <Divider />
        {details}
      </Card>
      <View className="absolute top-0 self-center rounded-full bg-background p-1.5">
        <ResultIcon tone={tone} icon={icon} />
      </View>
    </View>
  );
}
