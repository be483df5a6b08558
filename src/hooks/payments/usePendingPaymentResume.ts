export function usePendingPaymentResume(): void {}
