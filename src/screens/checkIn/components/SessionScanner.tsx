import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ActionBar} from '../../../components/layout/ActionBar';
import {Screen} from '../../../components/layout/Screen';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDeviceServices} from '../../../device/DeviceServicesContext';
import {useStaffRoster} from '../../../hooks/checkIn/useStaffRoster';
import type {RosterSession} from '../../../services/generated/models';
import {applyOpacity, COLORS_BY_SCHEME} from '../../../theme/colors';
import {useCamera} from '../hooks/useCamera';
import {useScanner} from '../hooks/useScanner';
import {CodeEntrySheet} from './CodeEntrySheet';
import {ScannerHeader} from './ScannerHeader';
import {ScannerPlaceholder} from './ScannerPlaceholder';
import {ScanResultCard} from './ScanResultCard';
import {SessionSheet} from './SessionSheet';
import {Viewfinder} from './Viewfinder';

// Darkens the picture behind the header and the buttons, which must be readable in sunlight.
const SCRIM_STOPS = [0.7, 0.2, 0, 0.2, 0.7].map(opacity =>
  applyOpacity(COLORS_BY_SCHEME.dark.black, opacity),
);

interface SessionScannerProps {
  sessionId: string;
  /** The sessions that the user can switch to. */
  sessions: RosterSession[];
  onSessionChange: (sessionId: string) => void;
}

export function SessionScanner({sessionId, sessions, onSessionChange}: SessionScannerProps) {
  const {t} = useTranslation();
  const {QrScanner} = useDeviceServices().camera;
  const {data: roster, error, refetch} = useStaffRoster(sessionId);
  const {problem, isActive, reportError} = useCamera();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const codeSheet = useSheet();
  const sessionSheet = useSheet();
  const scanner = useScanner(sessionId, codeSheet.props.isOpen || sessionSheet.props.isOpen);
  const {result, isChecking} = scanner;

  if (!roster) {
    return <ScannerPlaceholder error={error} onRetry={refetch} />;
  }
  return (
    <Screen>
      {!problem && (
        <View className="absolute inset-0">
          <QrScanner
            isActive={isActive}
            isTorchOn={isTorchOn}
            onScan={scanner.handleCameraCode}
            onError={reportError}
          />
          <View className="absolute inset-0" style={styles.scrim} />
        </View>
      )}
      <ScannerHeader
        roster={roster}
        isTorchOn={isTorchOn}
        onToggleTorch={problem ? undefined : () => setIsTorchOn(!isTorchOn)}
        onSwitchSession={sessionSheet.open}
      />
      {problem && !result && !isChecking ? (
        <ScrollView contentContainerClassName="grow px-gutter" alwaysBounceVertical={false}>
          <EmptyState
            illustration="camera"
            title={t(`checkIn.camera.${problem.kind}.title`)}
            message={t(`checkIn.camera.${problem.kind}.message`)}
            action={{label: t(`checkIn.camera.${problem.kind}.action`), onPress: problem.resolve}}
          />
        </ScrollView>
      ) : (
        <View className="flex-1 justify-end px-gutter">
          {(!problem || isChecking) && (
            <Viewfinder outcome={result?.outcome} isChecking={isChecking} />
          )}
          {result && (
            <ScanResultCard result={result} roster={roster} onDismiss={scanner.clearResult} />
          )}
        </View>
      )}
      <ActionBar isPlain>
        <Button
          variant="outline"
          icon="keyboard"
          label={t('checkIn.code.open')}
          onPress={codeSheet.open}
        />
      </ActionBar>
      <CodeEntrySheet {...codeSheet.props} isBusy={isChecking} onSubmit={scanner.submitTicket} />
      <SessionSheet
        {...sessionSheet.props}
        sessions={sessions}
        selectedId={sessionId}
        onSelect={onSessionChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundImage: `linear-gradient(${SCRIM_STOPS.join(', ')})`},
});
