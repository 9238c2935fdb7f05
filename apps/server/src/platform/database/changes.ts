import { WriteScope } from './scope';

/**
 * Changes that features in higher layers need to hear of, each with its details. The feature that makes a change adds
 * it here by declaration merging, and calls `db.announce`. Listeners run in the same transaction, and may refuse.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Features fill it.
export interface Changes {}

export type Listeners = { [Name in keyof Changes]?: (db: WriteScope, change: Changes[Name]) => Promise<void> };
