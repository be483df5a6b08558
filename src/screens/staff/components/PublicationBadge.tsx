import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/primitives/Badge';

export function PublicationBadge({isPublished}: {isPublished: boolean}) {
  const {t} = useTranslation();

  return (
    <View className="self-start">
      {isPublished ? (
        <Badge tone="success" icon="eye" label={t('staff.activity.published')} />
      ) : (
        <Badge tone="warning" icon="eyeOff" label={t('staff.activity.draft')} />
      )}
    </View>
  );
}
