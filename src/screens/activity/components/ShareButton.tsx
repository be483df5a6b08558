import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/controls/IconButton';
import {showToast} from '../../../components/feedback/toast';
import {useDeviceServices} from '../../../device/DeviceServicesContext';
import {getLocalizedText} from '../../../i18n/formatters';
import type {ActivityDetail} from '../../../services/generated/models';

export function ShareButton({activity}: {activity: ActivityDetail}) {
  const {t} = useTranslation();
  const {shareText} = useDeviceServices();

  function shareActivity() {
    shareText(`${getLocalizedText(activity, 'title')}\n${activity.shareUrl}`).catch(() =>
      showToast('danger', t('activity.shareFailed')),
    );
  }

  return <IconButton icon="share" label={t('activity.share')} onPress={shareActivity} />;
}
