import {useLinkTo} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, TouchableCard} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import type {IconName} from '../../../../components/primitives/icons';
import {IconTile} from '../../../../components/primitives/IconTile';
import {
  formatDateTime,
  formatTime,
  getLocalizedText,
  joinDetails,
} from '../../../../i18n/formatters';
import type {AuditAction, AuditEntryResponse} from '../../../../services/generated/models';
import type {Tone} from '../../../../theme/colors';
import {isolateDirection} from '../../../../utils/text';
import {formatAuditSentence} from '../auditSentences';

const APPEARANCE_BY_ACTION: Record<AuditAction, {icon: IconName; tone: Tone}> = {
  role_changed: {icon: 'shield', tone: 'accent'},
  price_changed: {icon: 'edit', tone: 'warning'},
  package_price_changed: {icon: 'gift', tone: 'warning'},
  fee_changed: {icon: 'trophy', tone: 'warning'},
  booking_cancelled: {icon: 'closeCircle', tone: 'danger'},
  session_cancelled: {icon: 'calendar', tone: 'danger'},
  refund_changed: {icon: 'refund', tone: 'info'},
  payment_verified: {icon: 'card', tone: 'success'},
  payment_voided: {icon: 'card', tone: 'danger'},
  checked_in_manually: {icon: 'checkCircle', tone: 'success'},
  check_in_undone: {icon: 'refresh', tone: 'warning'},
  account_deleted: {icon: 'trash', tone: 'danger'},
};

function EntryContent({entry}: {entry: AuditEntryResponse}) {
  const {t} = useTranslation();
  const {action, actorName, session, createdAt} = entry;
  const itemName = session
    ? getLocalizedText(session.activity, 'title')
    : entry.package && getLocalizedText(entry.package, 'name');
  const itemDetails = joinDetails([
    session && formatDateTime(session.startsAt),
    entry.paymentReference && isolateDirection(entry.paymentReference),
  ]);
  const context = [itemName, itemDetails].filter(Boolean).join('\n');
  const byline = joinDetails([
    formatTime(createdAt),
    // The sentence of a refund does not name its actor.
    action === 'refund_changed' && actorName && t('reports.audit.byActor', {actor: actorName}),
  ]);

  return (
    <>
      <IconTile {...APPEARANCE_BY_ACTION[action]} size={40} />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" weight="SemiBold" color="accent" className="pe-5">
          {byline}
        </AppText>
        <AppText weight="Medium">{formatAuditSentence(entry)}</AppText>
        {context !== '' && (
          <AppText variant="caption" color="textSecondary">
            {context}
          </AppText>
        )}
      </View>
    </>
  );
}

/** Returns the path, in the link table, of the record that `entry` is about, if it has a screen. */
function getRecordPath({details, session}: AuditEntryResponse) {
  if (details.paymentId) {
    return `/staff/payments/${details.paymentId}`;
  }
  if (details.bookingId) {
    return `/staff/bookings/${details.bookingId}`;
  }
  return session && `/staff/sessions/${session.id}`;
}

export function AuditEntryCard({entry}: {entry: AuditEntryResponse}) {
  const linkTo = useLinkTo();
  const path = getRecordPath(entry);

  return path === null ? (
    <Card accessible className="flex-row gap-3 p-4">
      <EntryContent entry={entry} />
    </Card>
  ) : (
    <TouchableCard className="flex-row gap-3 p-4" onPress={() => linkTo(path)}>
      <EntryContent entry={entry} />
      <View className="absolute end-4 top-[18px]">
        <Icon name="forward" size={16} color="outline" />
      </View>
    </TouchableCard>
  );
}
