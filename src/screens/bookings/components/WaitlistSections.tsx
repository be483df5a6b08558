import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/primitives/AppText';
import type {WaitlistEntryResponse} from '../../../services/generated/models';
import {OfferCard, WaitingCard} from './WaitlistCards';

interface SectionProps {
  entries: WaitlistEntryResponse[];
  currentTime: number;
}

/** Shows those of `entries` that have an offer. */
export function OfferSection({entries, currentTime}: SectionProps) {
  return entries.map(
    entry =>
      entry.offerExpiresAt !== null && (
        <View key={entry.id} className="pb-3">
          <OfferCard entry={entry} expiresAt={entry.offerExpiresAt} currentTime={currentTime} />
        </View>
      ),
  );
}

/** Shows those of `entries` that have no offer yet. */
export function WaitingSection({entries, currentTime}: SectionProps) {
  const {t} = useTranslation();
  const waitingEntries = entries.filter(entry => entry.offerExpiresAt === null);

  if (waitingEntries.length === 0) {
    return null;
  }
  return (
    <View className="gap-3 pt-3">
      <AppText role="heading" variant="label" color="textSecondary" className="-mb-1">
        {t('waitlist.title')}
      </AppText>
      {waitingEntries.map(entry => (
        <WaitingCard key={entry.id} entry={entry} currentTime={currentTime} />
      ))}
    </View>
  );
}
