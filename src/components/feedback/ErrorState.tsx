import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../i18n/errorMessages';
import type {ApiError} from '../../services/apiError';
import {EmptyState} from './EmptyState';

function getAppearance({kind}: ApiError) {
  if (kind === 'unreachable') {
    return {illustration: 'offline', titleKey: 'errorTitles.unreachable'} as const;
  }
  if (kind === 'timeout') {
    return {illustration: 'hourglass', titleKey: 'errorTitles.timeout'} as const;
  }
  return {illustration: 'warning', titleKey: 'errorTitles.other'} as const;
}

/** Offers the way back, because a retry cannot find a record that does not exist. */
function NotFoundState() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="search"
      title={t('errorTitles.notFound')}
      message={t('refusals.not_found')}
      action={{label: t('common.goBack'), onPress: navigation.goBack}}
    />
  );
}

/** Replaces content that could not be loaded. */
export function ErrorState({error, onRetry}: {error: ApiError; onRetry: () => void}) {
  const {t} = useTranslation();

  if (error.refusal?.code === 'not_found') {
    return <NotFoundState />;
  }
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
