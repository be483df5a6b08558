import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Audience} from '../../services/generated/models';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';

export const APPEARANCE_BY_AUDIENCE = {
  women: {icon: 'woman', className: 'bg-women'},
  men: {icon: 'man', className: 'bg-men'},
} as const;

/** Marks a restricted activity. It renders nothing for one that is open to all. */
export function AudienceBadge({
  audience,
  isSmall = false,
}: {
  audience: Audience;
  isSmall?: boolean;
}) {
  const {t} = useTranslation();

  if (audience === 'all') {
    return null;
  }
  const {icon, className} = APPEARANCE_BY_AUDIENCE[audience];

  return (
    <View
      className={clsx(
        'flex-row items-center self-start rounded-full',
        isSmall ? 'gap-1 px-2.5 py-[3px]' : 'min-h-8 gap-1.5 px-3',
        className,
      )}>
      <Icon name={icon} size={isSmall ? 14 : 16} color="white" />
      <AppText variant={isSmall ? 'caption' : 'label'} weight="SemiBold" color="white">
        {t(`audiences.${audience}`)}
      </AppText>
    </View>
  );
}
