import type { Listeners } from '#platform/database/changes';
import { flag } from '#platform/database/tables';
import { loadSettings, storeSettings } from './settings';

declare module '#platform/backup/hooks' {
  interface RestoreNotes {
    invoiceNumbers?: { prefix: string; sequence: number; held: boolean };
  }
}

/** Numbers that were given after the backup must not be given again. Where they are unknown, a manager has to say. */
export const restoreListeners: Listeners = {
  async beforeRestore(db, { notes }) {
    const { prefix, sequence, held } = await loadSettings(db);
    notes.invoiceNumbers = { prefix, sequence, held: held === 1 };
  },
  async restored(db, { notes, now }) {
    const replaced = notes?.invoiceNumbers;
    const { sequence } = await loadSettings(db);
    await storeSettings(db, {
      restoredAt: now.toISOString(),
      held: flag(!replaced || replaced.held),
      ...(replaced && replaced.sequence > sequence && { prefix: replaced.prefix, sequence: replaced.sequence }),
    });
  },
};
