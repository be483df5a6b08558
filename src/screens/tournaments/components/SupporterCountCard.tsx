import {useTranslation} from 'react-i18next';

import {Stepper} from '../../../components/controls/Stepper';
import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/primitives/AppText';

const MAX_SUPPORTER_COUNT = 4;

interface SupporterCountCardProps {
  spotsLeft: number;
  value: number;
  onChange: (supporterCount: number) => void;
}

export function SupporterCountCard({spotsLeft, ...stepperProps}: SupporterCountCardProps) {
  const {t} = useTranslation();

  return (
    <Card className="gap-2 p-4">
      <Stepper
        {...stepperProps}
        label={t('tournaments.supporterCount.label')}
        decrementLabel={t('checkout.removePlace')}
        incrementLabel={t('checkout.addPlace')}
        min={1}
        max={Math.min(MAX_SUPPORTER_COUNT, spotsLeft)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('tournaments.supporterCount.hint', {max: MAX_SUPPORTER_COUNT})}
      </AppText>
    </Card>
  );
}
