import clsx from 'clsx';
import {Image, StyleSheet, View} from 'react-native';

import {useIsCompactHeight} from '../../hooks/layout/useIsCompactHeight';
import {buildRadialGradient} from '../../theme/gradients';
import {useTheme} from '../../theme/ThemeProvider';
import {Button, type ButtonProps} from '../controls/Button';
import {AppText} from '../primitives/AppText';
import {type IllustrationName, ILLUSTRATIONS} from './illustrations';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({illustration, title, message, action}: EmptyStateProps) {
  // On a short screen, the full spacing puts the action under the tab bar.
  const isCompact = useIsCompactHeight();
  const {colors} = useTheme();
  const glowRadius = isCompact ? 44 : 76;
  const glows = [
    buildRadialGradient(`circle ${glowRadius}px at 40% 45%`, colors.accentFill, 0.4),
    buildRadialGradient(`circle ${glowRadius}px at 62% 55%`, colors.brandFill, 0.4),
  ];

  return (
    <View
      className={clsx(
        'w-full max-w-80 grow items-center justify-center gap-2 self-center px-3',
        isCompact ? 'py-3' : 'py-8',
      )}>
      <View
        aria-hidden
        className={clsx('items-center justify-center', isCompact ? 'h-24 w-52' : 'h-44 w-60')}
        style={{backgroundImage: glows.join(', ')}}>
        <Image source={ILLUSTRATIONS[illustration]} style={styles.illustration} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} className={clsx('min-w-40', isCompact ? 'mt-2' : 'mt-4')} />}
    </View>
  );
}

const styles = StyleSheet.create({illustration: {width: 85, height: 85}});
