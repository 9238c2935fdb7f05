import type { Migration } from '#platform/database/migrations';

export const peopleMigration: Migration = () => Promise.resolve();
