import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeProvider';
import {AppText} from '../primitives/AppText';

interface ProportionBarProps {
  label: string;
  value: string;
  /** Replaces an abbreviated `value` for a screen reader. */
  spokenValue?: string;
  /** The filled part, from 0 to 1. */
  fraction: number;
  tone: Tone;
}

export function ProportionBar({
  label,
  value,
  spokenValue = value,
  fraction,
  tone,
}: ProportionBarProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={t('format.labelledValue', {label, value: spokenValue})}
      className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="Medium">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      </View>
      <View className="h-2 flex-row rounded-full bg-surface-muted">
        {fraction > 0 && (
          <View
            className="min-w-2 rounded-full"
            style={{width: `${100 * fraction}%`, backgroundColor: colors[`${tone}Fill`]}}
          />
        )}
      </View>
    </View>
  );
}
