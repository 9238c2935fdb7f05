import { defineFaults } from '../shared/faults';

export const billingFaults = defineFaults({
  badQuantity: 422,
  badPrice: 422,
  amountTooLarge: 422,
  needsLine: 422,
  badBillingDay: 422,
  badDaysUntilDue: 422,
  prefixRepeats: 422,
  childIsFixed: 422,
  childHasLeft: 422,
  wrongAmount: 422,
  paidInFuture: 422,
  invoiceIsDraft: 409,
  invoiceIsPaid: 409,
  invoiceIsVoid: 409,
  remindedRecently: 429,
});
