import type {Tone} from '../../theme/colors';
import type {TournamentRole} from '../../utils/tournament';
import type {IconName} from '../primitives/icons';

export const APPEARANCE_BY_ROLE: Record<TournamentRole, {icon: IconName; tone: Tone}> = {
  team: {icon: 'people', tone: 'brand'},
  player: {icon: 'user', tone: 'accent'},
  supporter: {icon: 'flag', tone: 'info'},
};
