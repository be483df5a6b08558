import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../i18n/errorMessages';
import type {ApiError} from '../../services/apiError';
import {EmptyState} from './EmptyState';

function getAppearance({kind, refusal}: ApiError) {
  if (kind === 'unreachable') {
    return {illustration: 'offline', titleKey: 'errorTitles.unreachable'} as const;
  }
  if (kind === 'timeout') {
    return {illustration: 'hourglass', titleKey: 'errorTitles.timeout'} as const;
  }
  if (refusal?.code === 'not_found') {
    return {illustration: 'search', titleKey: 'errorTitles.notFound'} as const;
  }
  return {illustration: 'warning', titleKey: 'errorTitles.other'} as const;
}

/** Replaces content that could not be loaded. */
export function ErrorState({error, onRetry}: {error: ApiError; onRetry: () => void}) {
  const {t} = useTranslation();
  const {illustration, titleKey} = getAppearance(error);

  return (
    <EmptyState
      illustration={illustration}
      title={t(titleKey)}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
