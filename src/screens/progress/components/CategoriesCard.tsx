import {useTranslation} from 'react-i18next';

import {APPEARANCE_BY_CATEGORY} from '../../../components/activity/categories';
import {ChartCard} from '../../../components/charts/ChartCard';
import {ProportionBar} from '../../../components/charts/ProportionBar';
import {formatList, joinDetails} from '../../../i18n/formatters';
import type {ProgressResponse} from '../../../services/generated/models';

export function CategoriesCard({progress}: {progress: ProgressResponse}) {
  const {t} = useTranslation();

  return (
    <ChartCard title={t('progress.byCategory')}>
      {progress.categories.map(({category, sessionCount, hours}) => {
        const sessionsText = t('progress.sessionCount', {count: sessionCount});

        return (
          <ProportionBar
            key={category}
            label={t(`categories.${category}`)}
            value={joinDetails([sessionsText, t('progress.shortHours', {count: hours})])}
            spokenValue={formatList([sessionsText, t('units.hours', {count: hours})])}
            fraction={sessionCount / progress.sessionCount}
            tone={APPEARANCE_BY_CATEGORY[category].tone}
          />
        );
      })}
    </ChartCard>
  );
}
