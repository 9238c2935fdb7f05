import type { Migration } from './migrations';

export const operationsMigration: Migration = () => Promise.resolve();
