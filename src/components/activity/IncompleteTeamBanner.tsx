import {useTranslation} from 'react-i18next';

import type {TeamResponse} from '../../services/generated/models';
import {Banner} from '../feedback/Banner';

/** Flags a team that is under its minimum size. Renders nothing for a complete one. */
export function IncompleteTeamBanner({team}: {team: TeamResponse}) {
  const {t} = useTranslation();

  if (team.missingMemberCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="people"
      message={t('tournaments.team.incomplete', {
        count: team.missingMemberCount,
        teamMin: team.teamMin,
      })}
    />
  );
}
