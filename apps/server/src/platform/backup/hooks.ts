/**
 * What features carry from the data being replaced into the restored data, for one institution. A feature adds an
 * optional member by declaration merging.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Features fill it.
export interface RestoreNotes {}

declare module '../database/changes' {
  interface Changes {
    /** A restore is about to replace this institution's data. A listener writes into `notes` what must outlive that. */
    beforeRestore: { notes: RestoreNotes };
    /**
     * The institution is back as it was at `madeAt`, fully migrated and with its class versions raised. `notes` is null
     * when nothing is known of what happened since, as on an empty installation.
     */
    restored: { madeAt: Date; now: Date; notes: RestoreNotes | null };
  }
}
