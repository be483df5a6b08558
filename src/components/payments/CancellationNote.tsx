import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDateTime} from '../../i18n/formatters';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';

export function CancellationNote({cancellableUntil}: {cancellableUntil: string | null}) {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon
        name={cancellableUntil ? 'shield' : 'info'}
        color={cancellableUntil ? 'success' : 'textSecondary'}
        size={16}
        isFilled
      />
      <AppText variant="caption" color="textSecondary" className="shrink">
        {cancellableUntil
          ? t('checkout.cancellableUntil', {time: formatDateTime(cancellableUntil)})
          : t('checkout.notCancellable')}
      </AppText>
    </View>
  );
}
