import type {SalesTotals} from '../../../services/generated/models';

export function hasTransactions({paymentCount, refundCount}: SalesTotals): boolean {
  return paymentCount + refundCount > 0;
}
