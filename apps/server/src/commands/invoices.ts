import { invoicesCsv } from '@rollbook/core/billing/csv';
import { listIssuedInvoices } from '#features/billing/queries';
import { erasedIssuers } from '#features/billing/unscoped';
import { OperatorError, type Config } from '#platform/config';
import { openDatabase, type Database } from '#platform/database/database';

async function keptInvoices(database: Database, institutionId?: string) {
  const issuers = await erasedIssuers(database);
  if (institutionId === undefined) {
    const lines = issuers.map(
      ({ institutionId, count, firstNumber, from, to }) =>
        `${institutionId}  issued ${from} to ${to}, from ${firstNumber}, ${String(count)} in all\n`,
    );
    return lines.join('') || 'No erased institution has left invoices.\n';
  }
  if (!issuers.some((issuer) => issuer.institutionId === institutionId))
    throw new OperatorError(
      `No erased institution with invoices has the id ${institutionId}. For a list, leave it out.`,
    );
  return invoicesCsv(await listIssuedInvoices(database.read(institutionId), new Date()), [], 'en');
}

/** Lists the erased institutions whose invoices are kept, or prints those of one as CSV. The server may be running or not. */
export async function invoices(config: Config, institutionId?: string) {
  const database = await openDatabase(config);
  try {
    process.stdout.write(await keptInvoices(database, institutionId));
  } finally {
    await database.close();
  }
}
