import type { Migration } from '#platform/database/migrations';

export const unreadMigration: Migration = () => Promise.resolve();
