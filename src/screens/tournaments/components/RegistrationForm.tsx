import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {describeRoleAvailability} from '../../../components/activity/offerLabels';
import {AvailabilityLabel} from '../../../components/activity/SpotsLeft';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {FormScrollView} from '../../../components/forms/FormScrollView';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useLiveAvailability} from '../../../hooks/live/useLiveAvailability';
import {formatDateTime} from '../../../i18n/formatters';
import {useValidateTeam} from '../../../services/generated/checkout';
import type {
  ActivityDetail,
  Refusal,
  SessionOption,
  TournamentOffer,
  UserResponse,
} from '../../../services/generated/models';
import {
  findAvailableRole,
  isMembersRefusal,
  type Registration,
  type RegistrationValues,
  type TournamentRole,
} from '../../../utils/tournament';
import {useRegistrationForm} from '../hooks/useRegistrationForm';
import {RegistrationBar} from './RegistrationBar';
import {RolePicker} from './RolePicker';
import {SupporterCountCard} from './SupporterCountCard';
import {MembersRefusalBanner, TeamFields} from './TeamFields';

interface RegistrationFormProps {
  activity: ActivityDetail;
  session: SessionOption & {tournament: TournamentOffer};
  user: UserResponse;
  initialRole: TournamentRole | undefined;
  /** The server's refusal of the current members, from this form or from Checkout. */
  membersRefusal: Refusal | undefined;
  onMembersRefusalChange: (refusal: Refusal | undefined) => void;
}

export function RegistrationForm({
  activity,
  session,
  user,
  initialRole,
  membersRefusal,
  onMembersRefusalChange,
}: RegistrationFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tournament = useLiveAvailability(session).tournament ?? session.tournament;
  const [role, setRole] = useState(initialRole ?? findAvailableRole(tournament) ?? 'team');
  const [supporterCount, setSupporterCount] = useState(1);
  const {control, handleSubmit} = useRegistrationForm(session.id, role, tournament.teamMin);
  const teamValidation = useValidateTeam({
    mutation: {
      onSettled: (_result, error) =>
        onMembersRefusalChange(isMembersRefusal(error?.refusal) ? error?.refusal : undefined),
    },
  });

  function openCheckout(registration: Registration, qty = 1) {
    navigation.navigate('Checkout', {sessionId: session.id, qty, registration});
  }

  function submitRegistration({teamName, members, positionNote}: RegistrationValues) {
    if (role === 'supporter') {
      openCheckout({kind: role}, supporterCount);
    } else if (role === 'player') {
      openCheckout({kind: role, positionNote});
    } else {
      const team = {name: teamName, members};
      teamValidation.mutate(
        {data: {sessionId: session.id, team}},
        {onSuccess: () => openCheckout({kind: role, team})},
      );
    }
  }

  function changeRole(newRole: TournamentRole) {
    teamValidation.reset();
    setRole(newRole);
  }

  return (
    <>
      <FormScrollView>
        <ActivityRow activity={activity} details={[formatDateTime(session.startsAt)]}>
          <AvailabilityLabel {...describeRoleAvailability(tournament, role)} />
        </ActivityRow>
        <RolePicker tournament={tournament} value={role} onChange={changeRole} />
        {role === 'team' && (
          <TeamFields
            control={control}
            captain={user}
            tournament={tournament}
            refusal={membersRefusal}
            onMembersChange={() => onMembersRefusalChange(undefined)}
          />
        )}
        {role === 'player' && (
          <FormTextField
            control={control}
            name="positionNote"
            label={t('tournaments.position.label')}
            hint={t('tournaments.position.hint')}
            placeholder={t('tournaments.position.placeholder')}
          />
        )}
        {role === 'supporter' && (
          <SupporterCountCard
            spotsLeft={tournament.supporter.spotsLeft}
            value={supporterCount}
            onChange={setSupporterCount}
          />
        )}
      </FormScrollView>
      <RegistrationBar
        role={role}
        offer={tournament[role]}
        audience={activity.audience}
        restriction={session.restriction}
        isPhoneMissing={role !== 'supporter' && user.phone === null}
        isBusy={teamValidation.isPending}
        onContinue={handleSubmit(submitRegistration)}>
        {role === 'team' && membersRefusal && <MembersRefusalBanner refusal={membersRefusal} />}
        {!isMembersRefusal(teamValidation.error?.refusal) && (
          <ErrorBanner error={teamValidation.error} />
        )}
      </RegistrationBar>
    </>
  );
}
