import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {APPEARANCE_BY_CATEGORY} from '../../../components/activity/categories';
import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/primitives/AppText';
import {formatList, joinDetails} from '../../../i18n/formatters';
import type {ProgressResponse} from '../../../services/generated/models';
import {useTheme} from '../../../theme/ThemeProvider';

export function CategoriesCard({progress}: {progress: ProgressResponse}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="subheading">
        {t('progress.byCategory')}
      </AppText>
      {progress.categories.map(({category, sessionCount, hours}) => {
        const label = t(`categories.${category}`);
        const sessionsText = t('progress.sessionCount', {count: sessionCount});
        const value = formatList([sessionsText, t('units.hours', {count: hours})]);

        return (
          <View
            key={category}
            accessible
            role="group"
            aria-label={t('progress.labelledValue', {label, value})}
            className="gap-1.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <AppText weight="Medium">{label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {joinDetails([sessionsText, t('progress.shortHours', {count: hours})])}
              </AppText>
            </View>
            <View className="h-2 flex-row rounded-full bg-surface-muted">
              <View
                className="min-w-2 rounded-full"
                style={{
                  width: `${(100 * sessionCount) / progress.sessionCount}%`,
                  backgroundColor: colors[`${APPEARANCE_BY_CATEGORY[category].tone}Fill`],
                }}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
