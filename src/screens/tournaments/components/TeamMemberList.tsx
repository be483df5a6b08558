import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/feedback/Banner';
import {MenuCard} from '../../../components/layout/MenuRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {type SheetState, useSheet} from '../../../components/sheets/useSheet';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {MemberInput, TeamMember, TeamResponse} from '../../../services/generated/models';
import {
  addTeamMember,
  removeTeamMember,
  replaceTeamMember,
} from '../../../services/generated/teams';
import {useTeamChange} from '../hooks/useTeamChange';
import {AddMemberRow, MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

/** The members of a registered team, which its captain can add, replace and remove. */
export function TeamMemberList({bookingId, team}: {bookingId: string; team: TeamResponse}) {
  const {t} = useTranslation();
  const isEditable = !useIsOffline() && team.canEdit;
  const memberSheet = useSheet();
  const removalSheet = useSheet();
  const [selectedMember, setSelectedMember] = useState<TeamMember>();
  const save = useTeamChange(
    (member: MemberInput) =>
      selectedMember
        ? replaceTeamMember(bookingId, selectedMember.id, member)
        : addTeamMember(bookingId, member),
    memberSheet.close,
  );
  const removal = useTeamChange(
    (memberId: string) => removeTeamMember(bookingId, memberId),
    removalSheet.close,
  );

  function openSheet(sheet: SheetState, member?: TeamMember) {
    save.reset();
    removal.reset();
    setSelectedMember(member);
    sheet.open();
  }

  function getActions(member: TeamMember) {
    return {
      onEdit: () => openSheet(memberSheet, member),
      onRemove: () => openSheet(removalSheet, member),
    };
  }

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('tournaments.members.title')} />
      <MenuCard>
        {team.members.map((member, index) => (
          <MemberRow
            key={member.id}
            member={member}
            index={index}
            actions={isEditable && !member.isCaptain ? getActions(member) : undefined}
          />
        ))}
        {isEditable && team.members.length < team.teamMax && (
          <AddMemberRow onPress={() => openSheet(memberSheet)} />
        )}
      </MenuCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(team.canEdit || team.canLeave ? 'tournaments.team.changeable' : 'refusals.team_locked')}
      </AppText>
      <MemberSheet
        {...memberSheet.props}
        member={selectedMember}
        hint={t(selectedMember ? 'tournaments.team.replaceHint' : 'tournaments.team.addHint')}
        isBusy={save.isPending}
        error={save.error}
        onSubmit={save.mutate}
      />
      {selectedMember && (
        <ConfirmSheet
          {...removalSheet.props}
          title={t('tournaments.removal.title')}
          message={t('tournaments.removal.message', {name: selectedMember.name})}
          confirmLabel={t('tournaments.removal.confirm')}
          isDestructive
          isBusy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(selectedMember.id)}>
          {team.members.length <= team.teamMin && (
            <Banner
              tone="warning"
              icon="people"
              message={t('tournaments.removal.underMinimum', {teamMin: team.teamMin})}
            />
          )}
        </ConfirmSheet>
      )}
    </View>
  );
}
