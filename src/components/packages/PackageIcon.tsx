import type {PackageType} from '../../services/generated/models';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../primitives/icons';
import {IconTile} from '../primitives/IconTile';

export const APPEARANCE_BY_PACKAGE_TYPE: Record<PackageType, {icon: IconName; tone: Tone}> = {
  credits: {icon: 'credit', tone: 'info'},
  membership: {icon: 'crown', tone: 'accent'},
};

export function PackageIcon({type}: {type: PackageType}) {
  return <IconTile {...APPEARANCE_BY_PACKAGE_TYPE[type]} size={44} />;
}
