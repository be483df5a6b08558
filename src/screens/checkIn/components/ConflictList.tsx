import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '../../../components/controls/TextButton';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {formatTime} from '../../../i18n/formatters';
import type {ScanConflict} from '../../../services/generated/models';
import {formatParty, formatReason} from '../scanMessages';

const COLLAPSED_COUNT = 2;

/** The offline scans that admitted people whom the server would have refused. */
export function ConflictList({conflicts}: {conflicts: ScanConflict[]}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleConflicts = isExpanded ? conflicts : conflicts.slice(0, COLLAPSED_COUNT);

  return (
    <View className="gap-3 rounded-card bg-danger-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" color="danger" isFilled />
        <AppText role="heading" variant="label" color="danger" className="flex-1">
          {t('checkIn.conflicts.count', {count: conflicts.length})}
        </AppText>
        {visibleConflicts.length < conflicts.length && (
          <TextButton
            color="danger"
            label={t('common.seeAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {visibleConflicts.map(({id, booking, conflictReason, scannedAt, staffName}) => (
        <View key={id} accessible className="items-start">
          {booking && <AppText variant="label">{formatParty(booking)}</AppText>}
          <AppText variant="caption">
            {formatReason(conflictReason, booking) ?? t('checkIn.conflicts.duplicate')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('checkIn.conflicts.admittedBy', {name: staffName, time: formatTime(scannedAt)})}
          </AppText>
        </View>
      ))}
    </View>
  );
}
