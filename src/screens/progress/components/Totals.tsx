import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/primitives/AppText';
import type {IconName} from '../../../components/primitives/icons';
import {IconTile} from '../../../components/primitives/IconTile';
import type {ProgressResponse} from '../../../services/generated/models';
import type {Tone} from '../../../theme/colors';

interface TotalCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: number;
}

function TotalCard({icon, tone, label, value}: TotalCardProps) {
  const {t} = useTranslation();

  return (
    <Card
      accessible
      role="group"
      aria-label={t('format.labelledValue', {label, value})}
      className="min-w-[45%] grow flex-row items-center gap-2.5 p-3">
      <IconTile icon={icon} tone={tone} size={40} />
      <View>
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function Totals({progress: {sessionCount, hours}}: {progress: ProgressResponse}) {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-3">
      <TotalCard
        icon="checkCircle"
        tone="brand"
        label={t('progress.sessions')}
        value={sessionCount}
      />
      <TotalCard icon="clock" tone="accent" label={t('progress.hours')} value={hours} />
    </View>
  );
}
