import type { Migration } from '#platform/database/migrations';

export const officeMigration: Migration = () => Promise.resolve();
