import type { Feature } from '#platform/feature';
import { galleryMigration } from './migration';

export const gallery: Feature = { migrations: { '0250-gallery': galleryMigration } };
