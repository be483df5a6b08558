import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../../components/controls/Button';
import {DetailRow} from '../../../../components/layout/DetailRow';
import {getPaymentTitle} from '../../../../components/payments/paymentTitle';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {SheetDetails} from '../../../../components/sheets/SheetDetails';
import {useIsOffline} from '../../../../hooks/connectivity/useIsOffline';
import {formatMoney} from '../../../../i18n/formatters';
import type {StaffPayment} from '../../../../services/generated/models';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {DEFINITION_BY_OPERATION, listOperations, type PaymentOperation} from '../paymentOperations';

/** Returns what refunding or voiding cancels. A payment that has a refund pays for nothing. */
function getPurchaseType({booking, refund}: StaffPayment) {
  if (refund) {
    return 'none';
  }
  return booking ? 'booking' : 'package';
}

/** A button for each action that the server allows on `payment`, and their confirmation sheet. */
export function PaymentActions({payment}: {payment: StaffPayment}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [selectedOperation, setSelectedOperation] = useState<PaymentOperation>('recheck_payment');
  const {sendRequest, isDestructive} = DEFINITION_BY_OPERATION[selectedOperation];
  const textKey = `staffSales.operations.${selectedOperation}` as const;
  const {openConfirmation, sheetProps} = useConfirmedAction(
    () => sendRequest(payment.id),
    t(`${textKey}.done`),
  );
  const operations = listOperations(payment);
  const amount = formatMoney(payment.amountFils);
  const effect = t(`staffSales.effects.${getPurchaseType(payment)}`);

  function selectOperation(operation: PaymentOperation) {
    setSelectedOperation(operation);
    openConfirmation();
  }

  return (
    <>
      {operations.map(operation => (
        <Button
          key={operation}
          size="small"
          variant={DEFINITION_BY_OPERATION[operation].variant}
          label={t(`staffSales.operations.${operation}.action`)}
          isDisabled={isOffline}
          onPress={() => selectOperation(operation)}
        />
      ))}
      <ConfirmSheet
        {...sheetProps}
        title={t(`${textKey}.title`, {amount})}
        message={t(`${textKey}.message`, {effect})}
        confirmLabel={t(`${textKey}.confirm`)}
        isConfirmDisabled={!operations.includes(selectedOperation)}
        isDestructive={isDestructive}>
        <SheetDetails>
          <DetailRow label={t('staffSales.payment.customer')} value={payment.user.name} />
          <DetailRow label={t('staffSales.payment.purchase')} value={getPaymentTitle(payment)} />
          <DetailRow label={t('checkout.receipt.reference')} value={payment.reference} />
          <DetailRow label={t('checkout.receipt.amount')} value={amount} valueColor="accent" />
        </SheetDetails>
      </ConfirmSheet>
    </>
  );
}
