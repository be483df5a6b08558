import {ActivityRow} from '../../../../components/activity/ActivityRow';
import {Card} from '../../../../components/layout/Card';
import {getLocalizedText} from '../../../../i18n/formatters';
import type {StaffActivitySummary} from '../../../../services/generated/models';
import {PublicationBadge} from '../../components/PublicationBadge';

/** The activity to which a session belongs. */
export function SessionActivityCard({activity}: {activity: StaffActivitySummary}) {
  return (
    <Card className="p-3">
      <ActivityRow activity={activity} details={[getLocalizedText(activity.area, 'name')]}>
        {!activity.published && <PublicationBadge isPublished={false} />}
      </ActivityRow>
    </Card>
  );
}
