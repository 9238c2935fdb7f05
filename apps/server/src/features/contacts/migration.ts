import type { Migration } from '#platform/database/migrations';

export const parentLinksMigration: Migration = () => Promise.resolve();
