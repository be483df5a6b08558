import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {APPEARANCE_BY_ROLE} from '../../../components/activity/roles';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {formatPrice} from '../../../i18n/formatters';
import type {RoleOffer, TournamentOffer} from '../../../services/generated/models';
import {TOURNAMENT_ROLES, type TournamentRole} from '../../../utils/tournament';

// At a font scale of 1. A narrower window cannot fit three fees side by side.
const MIN_WIDTH_FOR_COLUMNS = 310;

interface RolePickerProps {
  tournament: TournamentOffer;
  value: TournamentRole;
  onChange: (role: TournamentRole) => void;
}

export function RolePicker({tournament, value, onChange}: RolePickerProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width < MIN_WIDTH_FOR_COLUMNS * fontScale;

  function getCaption({isOpen, spotsLeft, feeFils}: RoleOffer) {
    if (!isOpen) {
      return t('tournaments.closed');
    }
    return spotsLeft === 0 ? t('common.full') : formatPrice(feeFils);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('tournaments.takePart')}
      className={clsx('gap-2', !isStacked && 'flex-row')}>
      {TOURNAMENT_ROLES.map(role => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          className={clsx(
            'items-center rounded-[20px]',
            isStacked ? 'flex-row gap-3 px-4 py-2.5' : 'min-h-24 flex-1 justify-center gap-0.5',
            role === value
              ? 'border-2 border-brand bg-brand-tint'
              : 'm-px border border-border bg-surface',
          )}>
          <Icon
            name={APPEARANCE_BY_ROLE[role].icon}
            size={24}
            color={role === value ? 'brand' : 'outline'}
            isFilled
          />
          <AppText
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            className={clsx(isStacked && 'flex-1')}>
            {t(`tournaments.roles.${role}`)}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            color={tournament[role].spotsLeft === 0 ? 'danger' : 'textSecondary'}>
            {getCaption(tournament[role])}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
