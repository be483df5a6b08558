import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../../components/feedback/Banner';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import {Touchable} from '../../../../components/primitives/Touchable';

/** Opens the search of bookings and payments, and the `attentionCount` payments to review. */
export function SalesShortcuts({attentionCount}: {attentionCount: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {attentionCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('staffSales.attention.count', {count: attentionCount})}
          action={{
            label: t('staffSales.attention.review'),
            onPress: () => navigation.navigate('Attention'),
          }}
        />
      )}
      <Touchable
        onPress={() => navigation.navigate('Sales')}
        className="min-h-11 flex-row items-center gap-2.5 rounded-full border border-border bg-surface px-4 py-2">
        <Icon name="search" size={18} color="text" />
        <AppText color="textSecondary" className="flex-1">
          {t('staffSales.find')}
        </AppText>
      </Touchable>
    </>
  );
}
