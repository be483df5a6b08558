import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {RadioCard} from '../../../components/controls/RadioCard';
import {AppText} from '../../../components/primitives/AppText';
import {formatStartAndArea} from '../../../components/roster/RosterSummary';
import {Sheet, type SheetControlProps} from '../../../components/sheets/Sheet';
import type {RosterSession} from '../../../services/generated/models';

interface SessionSheetProps extends SheetControlProps {
  sessions: RosterSession[];
  selectedId: string;
  onSelect: (sessionId: string) => void;
}

export function SessionSheet({sessions, selectedId, onSelect, ...sheetProps}: SessionSheetProps) {
  const {t} = useTranslation();
  const title = t('checkIn.scanner.switchSession');

  function selectSession(sessionId: string) {
    sheetProps.onClose();
    onSelect(sessionId);
  }

  return (
    <Sheet {...sheetProps} title={title}>
      {sessions.length === 0 && (
        <AppText color="textSecondary">{t('checkIn.scanner.emptyTitle')}</AppText>
      )}
      <View role="radiogroup" aria-label={title} className="gap-2">
        {sessions.map(session => (
          <RadioCard
            key={session.id}
            isSelected={session.id === selectedId}
            onPress={() => selectSession(session.id)}
            className="py-2 pe-4 ps-2">
            <View className="flex-1">
              <ActivityRow activity={session.activity} details={[formatStartAndArea(session)]} />
            </View>
          </RadioCard>
        ))}
      </View>
    </Sheet>
  );
}
