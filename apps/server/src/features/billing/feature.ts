import type { Feature } from '#platform/feature';
import { billingMigration } from './migration';

export const billing: Feature = { migrations: { '0270-billing': billingMigration } };
