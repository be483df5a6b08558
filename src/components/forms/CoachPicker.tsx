import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCoaches} from '../../hooks/catalog/useCoaches';
import {getLocalizedText} from '../../i18n/formatters';
import {CoachRow} from '../coach/CoachRow';
import {RadioCard} from '../controls/RadioCard';
import {TextButton} from '../controls/TextButton';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {AppText} from '../primitives/AppText';
import {Sheet} from '../sheets/Sheet';
import {useSheet} from '../sheets/useSheet';
import {PickerButton} from './PickerButton';
interface CoachPickerProps {
  label: string;
  /** The label of the choice whose value is null. */
  noCoachLabel: string;
  coachId: string | null;
  onChange: (coachId: string | null) => void;
}

/** Chooses a coach profile in a sheet, from which a missing one can be created. */
export function CoachPicker({label, noCoachLabel, coachId, onChange}: CoachPickerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const {data: coaches, error, refetch} = useCoaches();
  const selectedCoach = coaches?.find(({id}) => id === coachId);
  const selectedName = selectedCoach && getLocalizedText(selectedCoach, 'name');

  function selectCoach(selectedId: string | null) {
    sheet.close();
    onChange(selectedId);
  }

  function openCoachEditor() {
    sheet.close();
    navigation.navigate('CoachEditor');
  }

  return (
    <>
      <PickerButton
        icon="user"
        label={label}
        value={coachId === null ? noCoachLabel : selectedName}
        placeholder={t('common.loading')}
        onPress={sheet.open}
      />
      {!coaches && <ErrorBanner error={error} onRetry={refetch} />}
      <Sheet
        {...sheet.props}
        title={label}
        headerAction={
          <TextButton label={t('staff.catalog.coaches.new')} onPress={openCoachEditor} />
        }>
        <View role="radiogroup" aria-label={label} className="gap-2">
          <RadioCard
            isSelected={coachId === null}
            onPress={() => selectCoach(null)}
            className="min-h-control px-4 py-2">
            <AppText weight="Medium" className="flex-1">
              {noCoachLabel}
            </AppText>
          </RadioCard>
          {coaches?.map(coach => (
            <RadioCard
              key={coach.id}
              isSelected={coach.id === coachId}
              onPress={() => selectCoach(coach.id)}
              className="py-2 pe-4 ps-2">
              <View className="flex-1">
                <CoachRow coach={coach} />
              </View>
            </RadioCard>
          ))}
        </View>
      </Sheet>
    </>
  );
}
