import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {ILLUSTRATIONS} from '../../../components/feedback/illustrations';
import {GradientCard} from '../../../components/layout/GradientCard';
import {AppText} from '../../../components/primitives/AppText';
import type {ProgressResponse} from '../../../services/generated/models';

export function StreakCard({progress}: {progress: ProgressResponse}) {
  const {t} = useTranslation();
  const {streakWeeks, hasAttendedThisWeek} = progress;
  const hasStreak = streakWeeks > 0;
  const deadline = hasAttendedThisWeek ? 'nextWeek' : 'thisWeek';

  return (
    <GradientCard startTone="warning" endTone="accent" className="flex-row items-center gap-3 p-4">
      <Image aria-hidden source={ILLUSTRATIONS.fire} style={styles.illustration} />
      <View accessible className="flex-1">
        <AppText variant="heading">
          {hasStreak ? t('progress.streak.title', {count: streakWeeks}) : t('progress.streak.none')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hasStreak
            ? t(`progress.streak.${deadline}`, {nextCount: streakWeeks + 1})
            : t('progress.streak.start')}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({illustration: {width: 52, height: 52}});
