import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {TouchableCard} from '../../../../components/layout/Card';
import {Icon} from '../../../../components/primitives/Icon';
import type {StaffSession} from '../../../../services/generated/models';
import {useLiveCounts} from '../hooks/useLiveCounts';
import {OccupancyRing} from './Occupancy';

/** A list card that opens `session`: `children`, then a live capacity ring. */
export function SessionCard({session, children}: {session: StaffSession; children: ReactNode}) {
  const navigation = useNavigation();
  useLiveCounts(session);

  return (
    <TouchableCard
      onPress={() => navigation.navigate('StaffSession', {sessionId: session.id})}
      className="flex-row items-center gap-3 p-3">
      <View className="flex-1">{children}</View>
      {session.status === 'cancelled' ? (
        <Icon name="closeCircle" size={34} color="danger" isFilled />
      ) : (
        <OccupancyRing session={session} size={34}>
          <Icon name="user" size={14} color="outline" isFilled />
        </OccupancyRing>
      )}
    </TouchableCard>
  );
}
