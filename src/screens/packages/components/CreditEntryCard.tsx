import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/primitives/AppText';
import type {IconName} from '../../../components/primitives/icons';
import {IconTile} from '../../../components/primitives/IconTile';
import {formatDateTime, getLocalizedText} from '../../../i18n/formatters';
import type {CreditEntryResponse, CreditReason} from '../../../services/generated/models';

const ICON_BY_REASON: Record<CreditReason, IconName> = {
  purchased: 'gift',
  booked: 'ticket',
  hold_ended: 'timer',
  booking_cancelled: 'refresh',
  package_cancelled: 'closeCircle',
};

export function CreditEntryCard({entry}: {entry: CreditEntryResponse}) {
  const {t} = useTranslation();
  const isIncrease = entry.change > 0;

  return (
    <Card accessible className="flex-row items-center gap-3 p-4">
      <IconTile
        icon={ICON_BY_REASON[entry.reason]}
        tone={isIncrease ? 'success' : 'accent'}
        size={44}
      />
      <View className="flex-1">
        <AppText variant="label">{t(`packages.history.reasons.${entry.reason}`)}</AppText>
        {entry.booking && (
          <AppText variant="caption" numberOfLines={2}>
            {getLocalizedText(entry.booking.session.activity, 'title')}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(entry.createdAt)}
        </AppText>
      </View>
      <AppText variant="heading" language="en" color={isIncrease ? 'success' : 'text'}>
        {`${isIncrease ? '+' : '−'}${Math.abs(entry.change)}`}
      </AppText>
    </Card>
  );
}
