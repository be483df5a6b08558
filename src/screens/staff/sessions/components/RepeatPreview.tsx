import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '../../../../components/controls/TextButton';
import {ErrorBanner} from '../../../../components/feedback/ErrorBanner';
import {Skeleton, SkeletonBlock} from '../../../../components/feedback/Skeleton';
import {Divider} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {Badge} from '../../../../components/primitives/Badge';
import {formatDate} from '../../../../i18n/formatters';
import type {SessionRecurrence} from '../../../../services/generated/models';
import {previewSessions} from '../../../../services/generated/staff';

const COLLAPSED_DATE_COUNT = 12;

/** The dates on which the server would create sessions for `recurrence`. */
export function RepeatPreview({recurrence}: {recurrence: SessionRecurrence}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['/staff/sessions/preview', recurrence],
    queryFn: ({signal}) => previewSessions(recurrence, undefined, signal),
    // Keeps the form's height while the next preview loads.
    placeholderData: previousPreview => previousPreview,
  });

  if (error) {
    return <ErrorBanner error={error} onRetry={error.refusal ? undefined : refetch} />;
  }
  if (!preview) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-24 rounded-input" />
      </Skeleton>
    );
  }
  const {startTimes} = preview;
  const visibleStartTimes = isExpanded ? startTimes : startTimes.slice(0, COLLAPSED_DATE_COUNT);

  return (
    <View className="gap-3">
      <Divider />
      <AppText aria-live="polite" variant="label">
        {t('staff.session.count', {count: startTimes.length})}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {visibleStartTimes.map(startsAt => (
          <Badge key={startsAt} tone="accent" label={formatDate(startsAt)} />
        ))}
      </View>
      {visibleStartTimes.length < startTimes.length && (
        <TextButton
          label={t('common.seeAll')}
          onPress={() => setIsExpanded(true)}
          className="self-start"
        />
      )}
    </View>
  );
}
