import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuCard} from '../../../components/layout/MenuRow';
import {useSheet} from '../../../components/sheets/useSheet';
import {getRefusalMessage} from '../../../i18n/errorMessages';
import type {MemberInput, Refusal, UserResponse} from '../../../services/generated/models';
import {findRefusedMemberIndex} from '../../../utils/tournament';
import {AddMemberRow, MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

interface DraftMemberListProps {
  captain: UserResponse;
  teamMax: number;
  refusal: Refusal | undefined;
  /** Without the captain. */
  members: MemberInput[];
  onChange: (members: MemberInput[]) => void;
}

/** The members of a team that is not registered yet. */
export function DraftMemberList({
  captain,
  teamMax,
  refusal,
  members,
  onChange,
}: DraftMemberListProps) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [editedIndex, setEditedIndex] = useState<number>();
  const refusedIndex = findRefusedMemberIndex(refusal);
  const isAdding = editedIndex === undefined;

  function openSheet(index?: number) {
    setEditedIndex(index);
    sheet.open();
  }

  function saveMember(newMember: MemberInput) {
    onChange(
      isAdding
        ? [...members, newMember]
        : members.map((member, index) => (index === editedIndex ? newMember : member)),
    );
    sheet.close();
  }

  return (
    <>
      <MenuCard>
        <MemberRow member={{...captain, isCaptain: true}} index={0} />
        {members.map((member, index) => (
          <MemberRow
            key={index}
            member={member}
            index={index + 1}
            error={refusal && index === refusedIndex ? getRefusalMessage(refusal) : undefined}
            actions={{
              onEdit: () => openSheet(index),
              onRemove: () => onChange(members.filter(other => other !== member)),
            }}
          />
        ))}
        {members.length + 1 < teamMax && <AddMemberRow onPress={() => openSheet()} />}
      </MenuCard>
      <MemberSheet
        {...sheet.props}
        member={isAdding ? undefined : members[editedIndex]}
        hint={t('tournaments.members.draftHint')}
        onSubmit={saveMember}
      />
    </>
  );
}
