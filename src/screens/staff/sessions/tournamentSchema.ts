import i18next from 'i18next';
import * as z from 'zod';

import type {RoleOffer, StaffTournament, TournamentTerms} from '../../../services/generated/models';
import {formatDinars} from '../../../utils/money';
import {cleanText} from '../../../utils/text';
import {
  buildIntegerSchema,
  buildOptionalIntegerSchema,
  priceSchema,
} from '../../../utils/validation/numbers';

const {t} = i18next;

export const MAX_CAPACITY = 10_000;
const MAX_TEAM_COUNT = 256;
const MIN_TEAM_SIZE = 2;
const MAX_TEAM_SIZE = 30;

/** A role's switch and fee. The fee of a closed role can be empty. */
const roleSchema = z
  .object({isOpen: z.boolean(), feeFils: z.string().overwrite(cleanText)})
  .overwrite(role => (!role.isOpen && role.feeFils === '' ? {...role, feeFils: '0'} : role))
  .pipe(z.object({isOpen: z.boolean(), feeFils: priceSchema}));

export const tournamentSchema = z
  .object({
    teamMin: buildIntegerSchema(MIN_TEAM_SIZE, MAX_TEAM_SIZE),
    teamMax: buildIntegerSchema(MIN_TEAM_SIZE, MAX_TEAM_SIZE),
    maxTeams: buildIntegerSchema(1, MAX_TEAM_COUNT),
    maxSupporters: buildOptionalIntegerSchema(1, MAX_CAPACITY),
    team: roleSchema,
    player: roleSchema,
    supporter: roleSchema,
  })
  .refine(({teamMin, teamMax}) => teamMax >= teamMin, {
    path: ['teamMax'],
    error: () => t('staff.tournament.teamMaxTooLow'),
  })
  .transform(({team, player, supporter, ...limits}): TournamentTerms => ({
    ...limits,
    isTeamOpen: team.isOpen,
    teamFeeFils: team.feeFils,
    isPlayerOpen: player.isOpen,
    playerFeeFils: player.feeFils,
    isSupporterOpen: supporter.isOpen,
    supporterFeeFils: supporter.feeFils,
  }));

type TournamentValues = z.input<typeof tournamentSchema>;

export const NEW_TOURNAMENT_VALUES: TournamentValues = {
  teamMin: '5',
  teamMax: '8',
  maxTeams: '8',
  maxSupporters: '',
  team: {isOpen: true, feeFils: ''},
  player: {isOpen: true, feeFils: ''},
  supporter: {isOpen: true, feeFils: ''},
};

function buildRoleValues({isOpen, feeFils}: RoleOffer) {
  return {isOpen, feeFils: formatDinars(feeFils)};
}

export function buildTournamentValues(tournament: StaffTournament): TournamentValues {
  return {
    teamMin: String(tournament.teamMin),
    teamMax: String(tournament.teamMax),
    maxTeams: String(tournament.maxTeams),
    maxSupporters: String(tournament.maxSupporters ?? ''),
    team: buildRoleValues(tournament.team),
    player: buildRoleValues(tournament.player),
    supporter: buildRoleValues(tournament.supporter),
  };
}
