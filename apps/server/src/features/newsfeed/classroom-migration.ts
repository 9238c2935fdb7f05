import type { Migration } from '#platform/database/migrations';

export const classroomMigration: Migration = () => Promise.resolve();
