import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import type {OwnershipResponse} from '../../../services/generated/models';
import {OwnershipListCard} from './OwnershipListCard';

/** The active `ownerships`, and a link to the others. */
export function OwnedPackages({ownerships}: {ownerships: OwnershipResponse[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activeOwnerships = ownerships.filter(({status}) => status === 'active');
  const endedCount = ownerships.length - activeOwnerships.length;

  return (
    <>
      {activeOwnerships.map(ownership => (
        <OwnershipListCard key={ownership.id} ownership={ownership} />
      ))}
      {endedCount > 0 && (
        <MenuCard>
          <MenuRow
            icon="clock"
            tone="accent"
            label={t('packages.ended')}
            value={String(endedCount)}
            onPress={() => navigation.navigate('EndedPackages')}
          />
        </MenuCard>
      )}
    </>
  );
}
