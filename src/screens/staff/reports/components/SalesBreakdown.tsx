import {useTranslation} from 'react-i18next';

import {APPEARANCE_BY_CATEGORY} from '../../../../components/activity/categories';
import {ChartCard} from '../../../../components/charts/ChartCard';
import {ProportionBar} from '../../../../components/charts/ProportionBar';
import {formatMoney} from '../../../../i18n/formatters';
import type {SalesReport} from '../../../../services/generated/models';
import type {Tone} from '../../../../theme/colors';

interface BreakdownCardProps {
  title: string;
  rows: {label: string; netFils: number; tone: Tone}[];
}

function BreakdownCard({title, rows}: BreakdownCardProps) {
  const {t} = useTranslation();
  // Rows with a negative net are excluded, so that no fraction exceeds 1.
  const totalFils = rows.reduce((sum, {netFils}) => sum + Math.max(0, netFils), 0);

  return (
    <ChartCard title={title} caption={t('reports.net')}>
      {rows.map(({label, netFils, tone}) => (
        <ProportionBar
          key={label}
          label={label}
          value={formatMoney(netFils)}
          fraction={netFils > 0 ? netFils / totalFils : 0}
          tone={tone}
        />
      ))}
    </ChartCard>
  );
}

export function SalesBreakdown({report}: {report: SalesReport}) {
  const {t} = useTranslation();

  return (
    <>
      <BreakdownCard
        title={t('progress.byCategory')}
        rows={report.byCategory.map(({category, netFils}) => ({
          label: category ? t(`categories.${category}`) : t('tabs.packages'),
          tone: category ? APPEARANCE_BY_CATEGORY[category].tone : 'info',
          netFils,
        }))}
      />
      <BreakdownCard
        title={t('reports.byMethod')}
        rows={report.byMethod.map(({method, netFils}) => ({
          label: t(`paymentMethods.${method}`),
          tone: method === 'knet' ? 'accent' : 'brand',
          netFils,
        }))}
      />
    </>
  );
}
