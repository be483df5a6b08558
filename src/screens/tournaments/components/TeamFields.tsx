import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/feedback/Banner';
import {FormField} from '../../../components/forms/FormField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {AppText} from '../../../components/primitives/AppText';
import {getRefusalMessage} from '../../../i18n/errorMessages';
import type {Refusal, TournamentOffer, UserResponse} from '../../../services/generated/models';
import {findRefusedMemberIndex, type RegistrationValues} from '../../../utils/tournament';
import {DraftMemberList} from './DraftMemberList';

/** Stays in view beside the main button, because a marked member can be scrolled away. */
export function MembersRefusalBanner({refusal}: {refusal: Refusal}) {
  const {t} = useTranslation();
  const message =
    findRefusedMemberIndex(refusal) === undefined
      ? getRefusalMessage(refusal)
      : t('tournaments.members.checkMarked');
  return <Banner tone="danger" icon="warning" message={message} />;
}

interface TeamFieldsProps {
  control: Control<RegistrationValues>;
  captain: UserResponse;
  tournament: TournamentOffer;
  refusal: Refusal | undefined;
  onMembersChange: () => void;
}

export function TeamFields({
  control,
  captain,
  tournament: {teamMin, teamMax},
  refusal,
  onMembersChange,
}: TeamFieldsProps) {
  const {t} = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="teamName"
        label={t('tournaments.teamName')}
        autoCapitalize="words"
      />
      <View>
        <AppText variant="caption" color="textSecondary" className="absolute end-0 top-0.5">
          {t(teamMin === teamMax ? 'tournaments.members.exact' : 'tournaments.members.range', {
            teamMin,
            teamMax,
          })}
        </AppText>
        <FormField
          control={control}
          name="members"
          label={t('tournaments.members.title')}
          renderControl={({value, onChange}) => (
            <DraftMemberList
              captain={captain}
              teamMax={teamMax}
              refusal={refusal}
              members={value}
              onChange={members => {
                onChange(members);
                onMembersChange();
              }}
            />
          )}
        />
      </View>
    </>
  );
}
