import type {ReactNode} from 'react';
import {View} from 'react-native';

import {i18next} from '../../i18n';
import {formatList, getLocalizedText} from '../../i18n/formatters';
import type {CoachSummary} from '../../services/generated/models';
import {AppText} from '../primitives/AppText';
import {Avatar} from '../primitives/Avatar';

export function formatSpecialties({specialties}: CoachSummary) {
  return formatList(specialties.map(specialty => i18next.t(`disciplines.${specialty}`)));
}

/** A coach's photo, name and specialties, for use inside a card. */
export function CoachRow({coach, trailing}: {coach: CoachSummary; trailing?: ReactNode}) {
  const name = getLocalizedText(coach, 'name');

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} photo={coach.photo} size={56} />
      <View className="flex-1">
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText color="textSecondary" numberOfLines={2}>
          {formatSpecialties(coach)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
