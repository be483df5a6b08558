import {useTranslation} from 'react-i18next';

import {ErrorBanner} from '../../../../components/feedback/ErrorBanner';
import {Skeleton, SkeletonBlock} from '../../../../components/feedback/Skeleton';
import {DetailRow} from '../../../../components/layout/DetailRow';
import {MenuRow} from '../../../../components/layout/MenuRow';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {SheetDetails} from '../../../../components/sheets/SheetDetails';
import {useIsOffline} from '../../../../hooks/connectivity/useIsOffline';
import {formatMoney} from '../../../../i18n/formatters';
import type {SessionCancellationPreview} from '../../../../services/generated/models';
import {cancelSession, usePreviewSessionCancellation} from '../../../../services/generated/staff';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';

function CancellationPreview({preview}: {preview: SessionCancellationPreview}) {
  const {t} = useTranslation();
  const {personCount, placeCount, teamCount, holdCount, credits, refundFils} = preview;

  return (
    <SheetDetails>
      <DetailRow label={t('staff.session.cancel.people')} value={String(personCount)} />
      <DetailRow label={t('staff.session.cancel.places')} value={String(placeCount)} />
      {teamCount > 0 && (
        <DetailRow label={t('checkIn.roster.groups.team')} value={String(teamCount)} />
      )}
      {holdCount > 0 && (
        <DetailRow label={t('staff.session.cancel.holds')} value={String(holdCount)} />
      )}
      {credits > 0 && <DetailRow label={t('staff.returns.credits')} value={String(credits)} />}
      <DetailRow
        label={t('staff.returns.money')}
        value={formatMoney(refundFils)}
        valueColor="accent"
      />
    </SheetDetails>
  );
}

export function CancelSessionRow({sessionId}: {sessionId: string}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {openConfirmation, sheetProps} = useConfirmedAction(
    () => cancelSession(sessionId),
    t('staff.session.cancel.done'),
  );
  const preview = usePreviewSessionCancellation(sessionId, {query: {enabled: sheetProps.isOpen}});

  return (
    <>
      <MenuRow
        icon="closeCircle"
        tone="danger"
        label={t('staff.session.cancel.action')}
        isDisabled={isOffline}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('staff.session.cancel.title')}
        message={t('staff.session.cancel.message')}
        confirmLabel={t('staff.session.cancel.confirm')}
        dismissLabel={t('staff.session.cancel.dismiss')}
        isConfirmDisabled={!preview.isSuccess || preview.isFetching}
        isDestructive>
        {preview.isPending && (
          <Skeleton>
            <SkeletonBlock className="h-28 rounded-input" />
          </Skeleton>
        )}
        {preview.isSuccess && <CancellationPreview preview={preview.data} />}
        <ErrorBanner error={preview.error} onRetry={preview.refetch} />
      </ConfirmSheet>
    </>
  );
}
