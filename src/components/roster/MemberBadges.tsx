import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {joinDetails} from '../../i18n/formatters';
import type {MemberLabel, RosterEntry} from '../../services/generated/models';
import {isolateDirection} from '../../utils/text';
import {AppText} from '../primitives/AppText';
import {Badge} from '../primitives/Badge';

export type TeamFlags = Partial<Pick<RosterEntry, 'missingMemberCount' | 'memberRestrictions'>>;

/** The problems that `flags` reports, then a team's members. Only staff receive flags. */
export function MemberBadges({members, flags = {}}: {members: MemberLabel[]; flags?: TeamFlags}) {
  const {t} = useTranslation();
  const {missingMemberCount = 0, memberRestrictions = {}} = flags;

  return (
    <View className="gap-2">
      {members
        .filter(({id}) => id in memberRestrictions)
        .map(({id, name}) => (
          <AppText key={id} variant="caption" color="danger">
            {memberRestrictions[id]?.code === 'audience_mismatch'
              ? t('checkIn.team.audienceFlag', {name})
              : t('checkIn.team.ageFlag', {name})}
          </AppText>
        ))}
      {missingMemberCount > 0 && (
        <AppText variant="caption" color="warning">
          {t('checkIn.team.missingMembers', {count: missingMemberCount})}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {members.map(({id, name, isCaptain}) => {
          const label = joinDetails([
            isolateDirection(name),
            isCaptain && t('checkIn.team.captain'),
          ]);
          return (
            <View key={id} className="max-w-full">
              {id in memberRestrictions ? (
                <Badge label={label} tone="danger" icon="warning" />
              ) : (
                <Badge label={label} tone={isCaptain ? 'brand' : undefined} />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
