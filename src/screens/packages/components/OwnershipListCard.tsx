import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {OwnershipCard} from '../../../components/packages/OwnershipCard';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import type {OwnershipResponse} from '../../../services/generated/models';

/** An OwnershipCard that links to its credit history, unless it is a membership. */
export function OwnershipListCard({ownership}: {ownership: OwnershipResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const historyLink = (
    <Touchable
      className="-my-3 min-h-11 flex-row items-center gap-1"
      onPress={() => navigation.navigate('CreditHistory', {ownershipId: ownership.id})}>
      <AppText variant="caption" weight="SemiBold">
        {t('packages.history.title')}
      </AppText>
      <Icon name="forward" size={12} />
    </Touchable>
  );

  return (
    <OwnershipCard ownership={ownership} action={ownership.type === 'credits' && historyLink} />
  );
}
