import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/controls/IconButton';
import {BackButton} from '../../../components/layout/ScreenHeader';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import type {IconName} from '../../../components/primitives/icons';
import {Touchable} from '../../../components/primitives/Touchable';
import {formatCheckInCount} from '../../../components/roster/CheckInProgress';
import {formatStartAndArea} from '../../../components/roster/RosterSummary';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useTopInset} from '../../../hooks/layout/useTopInset';
import {getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {StaffRoster} from '../../../services/generated/models';
import {useScanQueueStore} from '../../../store/scanQueueStore';
import {CheckInOpeningBanner} from './CheckInOpeningBanner';

/** The count, the sync state and the conflicts. Each opens the roster, which has the details. */
function StatusPills({roster: {session, conflicts}}: {roster: StaffRoster}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const queuedCount = useScanQueueStore(({queue}) => queue.length);
  const syncLabel = joinDetails([
    isOffline && t('checkIn.sync.offline'),
    queuedCount > 0 && t('checkIn.sync.pending', {queuedCount}),
  ]);

  function renderPill(icon: IconName, label: string) {
    return (
      <Touchable
        hitSlop={6}
        onPress={() => navigation.navigate('StaffRoster', {sessionId: session.id}, {pop: true})}
        className="min-h-8 shrink flex-row items-center gap-1.5 rounded-full bg-surface px-3">
        <Icon name={icon} size={14} color={icon === 'warning' ? 'danger' : 'text'} isFilled />
        <AppText variant="caption" weight="SemiBold" className="shrink">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {renderPill('people', formatCheckInCount(session))}
      {syncLabel !== '' && renderPill(isOffline ? 'offline' : 'refresh', syncLabel)}
      {conflicts.length > 0 &&
        renderPill('warning', t('checkIn.conflicts.count', {count: conflicts.length}))}
    </View>
  );
}

interface ScannerHeaderProps {
  roster: StaffRoster;
  isTorchOn: boolean;
  /** Undefined while the camera cannot run. */
  onToggleTorch: (() => void) | undefined;
  onSwitchSession: () => void;
}

export function ScannerHeader({
  roster,
  isTorchOn,
  onToggleTorch,
  onSwitchSession,
}: ScannerHeaderProps) {
  const {t} = useTranslation();
  const paddingTop = useTopInset();
  const title = getLocalizedText(roster.session.activity, 'title');
  const details = formatStartAndArea(roster.session);

  return (
    <View className="gap-3 px-gutter pb-2" style={{paddingTop}}>
      <View className="flex-row items-center gap-3">
        <BackButton />
        <Touchable
          aria-label={joinDetails([title, details, t('checkIn.scanner.switchSession')])}
          onPress={onSwitchSession}
          className="min-h-12 flex-1 justify-center">
          <View className="flex-row items-center justify-center gap-1.5">
            <AppText variant="subheading" numberOfLines={1} className="shrink">
              {title}
            </AppText>
            <Icon name="expand" size={16} />
          </View>
          <AppText variant="caption" align="center" numberOfLines={1}>
            {details}
          </AppText>
        </Touchable>
        <View className="w-12 items-end">
          {onToggleTorch && (
            <IconButton
              icon="flash"
              label={t(isTorchOn ? 'checkIn.scanner.torchOff' : 'checkIn.scanner.torchOn')}
              isPrimary={isTorchOn}
              onPress={onToggleTorch}
            />
          )}
        </View>
      </View>
      <StatusPills roster={roster} />
      <CheckInOpeningBanner session={roster.session} />
    </View>
  );
}
