import { touchClasses } from '#features/classes/versions';
import type { WriteScope } from '#platform/database/scope';

/** Makes every device of the institution fetch its copies again, since any register or list may have named the person. */
export async function refreshDevices(db: WriteScope) {
  const classes = await db.from('classes').select('id').execute();
  await touchClasses(
    db,
    classes.map(({ id }) => id),
  );
  db.publish({ type: 'workspace.changed' });
}
