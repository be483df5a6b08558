import {useTranslation} from 'react-i18next';

import type {Upload} from '../../hooks/photos/usePhotoUploads';
import {Banner} from '../feedback/Banner';

interface UploadFailureProps {
  upload: Upload | undefined;
  title?: string;
  onRetry: () => void;
}

/** The cause of a failed upload, with Retry. It renders nothing for any other upload. */
export function UploadFailure({upload, title, onRetry}: UploadFailureProps) {
  const {t} = useTranslation();

  if (!upload?.errorMessage) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={title}
      message={upload.errorMessage}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
