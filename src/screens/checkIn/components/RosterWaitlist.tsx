import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {formatTime, joinDetails} from '../../../i18n/formatters';
import type {RosterWaitlistEntry} from '../../../services/generated/models';

export function RosterWaitlist({entries}: {entries: RosterWaitlistEntry[]}) {
  const {t} = useTranslation();

  return (
    <View className="gap-3 pt-5">
      <SectionHeader
        title={t('waitlist.title')}
        action={
          <AppText color="textSecondary">
            {t('waitlist.waitingCount', {waitlistCount: entries.length})}
          </AppText>
        }
      />
      <Card role="list" aria-label={t('waitlist.title')} className="gap-3 p-3">
        {entries.map(({id, attendeeName, qty, position, offerExpiresAt}) => (
          <View key={id} accessible role="listitem" className="flex-row items-center gap-3">
            <Avatar name={attendeeName} size={44} tone="info" />
            <View className="flex-1 items-start">
              <AppText variant="label" numberOfLines={2}>
                {attendeeName}
              </AppText>
              <AppText variant="caption" color={offerExpiresAt ? 'info' : 'textSecondary'}>
                {joinDetails([
                  offerExpiresAt
                    ? t('waitlist.offer.offeredUntil', {time: formatTime(offerExpiresAt)})
                    : t('waitlist.position', {position}),
                  t('units.places', {count: qty}),
                ])}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}
