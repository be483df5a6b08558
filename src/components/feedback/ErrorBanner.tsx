import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../i18n/errorMessages';
import type {ApiError} from '../../services/apiError';
import {Banner} from './Banner';

interface ErrorBannerProps {
  error: ApiError | null | undefined;
  onRetry?: () => void;
}

/** Shows why a request failed, beside content that stays. It renders nothing without an error. */
export function ErrorBanner({error, onRetry}: ErrorBannerProps) {
  const {t} = useTranslation();

  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="warning"
      message={getErrorMessage(error)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
