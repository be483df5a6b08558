import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/layout/DetailRow';
import {SheetDetails} from '../../../components/sheets/SheetDetails';
import {formatMoney} from '../../../i18n/formatters';
import type {DeletionPreview} from '../../../services/generated/models';

const LOSS_FIELDS = ['forfeitedBookings', 'forfeitedPackages', 'leftTeams'] as const;

export function DeletionTotals({preview}: {preview: DeletionPreview}) {
  const {t} = useTranslation();

  return (
    <SheetDetails>
      <DetailRow
        label={t('account.deletion.refund')}
        value={formatMoney(preview.refundFils)}
        valueColor="accent"
      />
      {LOSS_FIELDS.filter(field => preview[field].length > 0).map(field => (
        <DetailRow
          key={field}
          label={t(`account.deletion.${field}.title`)}
          value={String(preview[field].length)}
        />
      ))}
    </SheetDetails>
  );
}
