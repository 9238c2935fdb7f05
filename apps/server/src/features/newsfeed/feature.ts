import type { Feature } from '#platform/feature';
import { newsfeedMigration } from './migration';

export const newsfeed: Feature = { migrations: { '0240-newsfeed': newsfeedMigration } };
