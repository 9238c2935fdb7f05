import { index, partOf, primary, required, type Migration } from '#platform/database/migrations';

declare module '#platform/database/tables' {
  interface Tables {
    /** Who an account is at the OpenID provider. */
    identities: { issuer: string; subject: string; userId: string };
    /** Sign-ins under way. `hash` is that of the secret which the device holds. */
    oidcAttempts: { hash: string; state: string; nonce: string; verifier: string; expiresAt: string };
  }
}

export const oidcMigration: Migration = async (db) => {
  await db.schema
    .createTable('identities')
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', partOf('users'))
    .addPrimaryKeyConstraint('identities_key', ['issuer', 'subject'])
    .execute();
  await index(db, 'identities', ['userId']).unique().execute();
  await db.schema
    .createTable('oidcAttempts')
    .addColumn('hash', 'text', primary)
    .addColumn('state', 'text', required)
    .addColumn('nonce', 'text', required)
    .addColumn('verifier', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
};
