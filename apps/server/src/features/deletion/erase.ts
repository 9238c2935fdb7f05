import { eraseAccount, institutionsOfAccount } from '#features/accounts/erasure';
import type { App } from '#platform/app';
import { deleteReferring, type Erasure, type Hidden } from '#platform/erasure';
import { refreshDevices } from './devices';
import { removeMentions } from './mentions';
import type { RequestRow } from './store';
import { describeSubject } from './subject';

/** Every step can be repeated, so an erasure that was cut off simply starts again. */
export async function eraseSubject(app: App, erasures: Erasure[], request: RequestRow, hidden: Hidden) {
  const { database } = app;
  const { kind, subjectId: id } = request;
  const texts = erasures.flatMap((erasure) => erasure.texts ?? []);
  // A request loses its institution once that is erased, and then nothing of it is left to do.
  const institutionIds =
    kind === 'account' ? await institutionsOfAccount(database, id) : [request.institutionId ?? []].flat();

  for (const institutionId of institutionIds) {
    const subject = await describeSubject(database.read(institutionId), id, hidden);
    if (kind === 'institution') await deleteReferring(app, ['outbox', 'institutionId'], id);
    else await removeMentions(database, texts, subject);
    for (const erasure of erasures) await erasure.erase?.[kind]?.(app, subject);
    if (kind !== 'institution') await database.write(institutionId, refreshDevices);
  }
  // The accounts of an erased institution's other staff stay, since those are their own to delete.
  if (kind === 'account') await eraseAccount(app, id);
}
