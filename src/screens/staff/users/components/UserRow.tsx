import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../../components/primitives/AppText';
import {Avatar} from '../../../../components/primitives/Avatar';
import {Badge} from '../../../../components/primitives/Badge';
import type {Customer, Role} from '../../../../services/generated/models';
import type {Tone} from '../../../../theme/colors';
import {formatPhone} from '../../../../utils/phone';
import {isolateDirection} from '../../../../utils/text';

const TONE_BY_ROLE: Record<Role, Tone> = {participant: 'info', coach: 'brand', staff: 'accent'};

/** A user's name and contacts, with a badge for a coach or staff, for use inside a card. */
export function UserRow({user}: {user: Customer & {role?: Role}}) {
  const {t} = useTranslation();
  const {role = 'participant'} = user;
  const tone = TONE_BY_ROLE[role];
  const contacts = [user.phone && formatPhone(user.phone), user.email].filter(
    contact => contact !== null,
  );

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={user.name} size={48} tone={tone} />
      <View className="flex-1">
        <AppText variant="subheading" numberOfLines={2}>
          {user.name}
        </AppText>
        {contacts.map(contact => (
          <AppText key={contact} variant="caption" color="textSecondary" numberOfLines={1}>
            {isolateDirection(contact)}
          </AppText>
        ))}
      </View>
      {role !== 'participant' && <Badge tone={tone} label={t(`staff.roles.${role}.name`)} />}
    </View>
  );
}
