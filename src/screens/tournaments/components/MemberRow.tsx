import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldError} from '../../../components/forms/Field';
import {AppText} from '../../../components/primitives/AppText';
import {Avatar} from '../../../components/primitives/Avatar';
import {Badge} from '../../../components/primitives/Badge';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import type {Tone} from '../../../theme/colors';
import {formatPhone} from '../../../utils/phone';
import {isolateDirection} from '../../../utils/text';

const AVATAR_TONES: Tone[] = ['brand', 'accent', 'info', 'warning'];
const ACTION_CLASS_NAME = 'h-11 w-11 items-center justify-center';

interface MemberRowProps {
  member: {name: string; phone: string | null; isCaptain?: boolean; isCaller?: boolean};
  /** The position in the team, which selects the avatar's colour. */
  index: number;
  error?: string;
  actions?: {onEdit: () => void; onRemove: () => void};
}

export function MemberRow({
  member: {name, phone, isCaptain, isCaller},
  index,
  error,
  actions,
}: MemberRowProps) {
  const {t} = useTranslation();

  return (
    <View role="group" aria-label={name} className="gap-1.5 py-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar
          name={name}
          size={40}
          tone={error ? 'danger' : AVATAR_TONES[index % AVATAR_TONES.length]}
        />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {isolateDirection(name)}
          </AppText>
          {phone !== null && (
            <AppText variant="caption" color={error ? 'danger' : 'textSecondary'}>
              {isolateDirection(formatPhone(phone))}
            </AppText>
          )}
        </View>
        {isCaptain && <Badge tone="brand" label={t('tournaments.members.captain')} />}
        {isCaller && !isCaptain && <Badge label={t('tournaments.members.you')} />}
        {actions && (
          <View className="-me-2.5 flex-row">
            <Touchable
              aria-label={t('tournaments.members.change', {name})}
              onPress={actions.onEdit}
              className={ACTION_CLASS_NAME}>
              <Icon name="edit" color="outline" />
            </Touchable>
            <Touchable
              aria-label={t('tournaments.members.remove', {name})}
              onPress={actions.onRemove}
              className={ACTION_CLASS_NAME}>
              <Icon name="closeCircle" size={22} color="outline" />
            </Touchable>
          </View>
        )}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

export function AddMemberRow({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();

  return (
    <Touchable onPress={onPress} className="min-h-12 flex-row items-center justify-center gap-2">
      <Icon name="userAdd" color="accent" />
      <AppText variant="label" color="accent">
        {t('tournaments.members.add')}
      </AppText>
    </Touchable>
  );
}
