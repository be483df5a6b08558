import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {formatList, getLocalizedText} from '../../i18n/formatters';
import type {ActivityWithVenue} from '../../services/generated/models';
import {buildMapUrl} from '../../utils/mapLinks';
import {Button, type ButtonProps} from '../controls/Button';
import {openExternalUrl} from '../feedback/externalUrl';

interface OpenInMapsButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  activity: ActivityWithVenue;
}

export function OpenInMapsButton({activity, ...buttonProps}: OpenInMapsButtonProps) {
  const {t} = useTranslation();

  function openMapApp() {
    const addressParts = [
      getLocalizedText(activity, 'venueName'),
      getLocalizedText(activity, 'venueAddress'),
      getLocalizedText(activity.area, 'name'),
      t('common.kuwait'),
    ];
    const description = formatList(addressParts.filter(Boolean));
    openExternalUrl(buildMapUrl(Platform.OS, {...activity, description}), t('maps.unavailable'));
  }

  return (
    <Button
      label={t('maps.open')}
      icon="location"
      size="small"
      onPress={openMapApp}
      {...buttonProps}
    />
  );
}
