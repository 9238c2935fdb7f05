import type { Connection } from '#platform/database/scope';

/** The erased institutions that left invoices behind. Their names went with them, so numbers and dates identify them. */
export const erasedIssuers = ({ unscoped }: Connection) =>
  unscoped
    .selectFrom('invoices')
    .select(({ fn }) => [
      'institutionId',
      fn.countAll().as('count'),
      fn.min('number').as('firstNumber'),
      fn.min('issueDate').as('from'),
      fn.max('issueDate').as('to'),
    ])
    .where('number', 'is not', null)
    .where('institutionId', 'not in', unscoped.selectFrom('institutions').select('id'))
    .groupBy('institutionId')
    .orderBy('to')
    .execute();
