import type {Category} from '../../services/generated/models';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../primitives/icons';

export const APPEARANCE_BY_CATEGORY: Record<Category, {icon: IconName; tone: Tone}> = {
  sports: {icon: 'ball', tone: 'brand'},
  art: {icon: 'brush', tone: 'warning'},
  trips: {icon: 'ship', tone: 'info'},
  social: {icon: 'coffee', tone: 'danger'},
  classes: {icon: 'teacher', tone: 'accent'},
  tournament: {icon: 'trophy', tone: 'success'},
};
