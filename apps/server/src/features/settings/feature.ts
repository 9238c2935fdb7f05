import { settingsApi } from '@rollbook/core/settings/api';
import { MODULES } from '@rollbook/core/shared/modules';
import { billingSwitched } from '#features/billing/plans';
import { toInstitution } from '#features/institution/workspace';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';

export const settings: Feature = {
  routes: [
    route(settingsApi.switchModule, async ({ app, db, params: { name }, body: { enabled } }) => {
      await db.lock('institutions', db.institutionId);
      const held = toInstitution(await db.institution());
      if (held.enabledModules.includes(name) === enabled) return held;

      const enabledModules = MODULES.filter((each) => (each === name ? enabled : held.enabledModules.includes(each)));
      await db.unscoped
        .updateTable('institutions')
        .set({ enabledModules: JSON.stringify(enabledModules) })
        .where('id', '=', db.institutionId)
        .execute();
      if (name === 'billing') await billingSwitched(db, app, enabled);
      db.publish({ type: 'workspace.changed' });
      return { ...held, enabledModules };
    }),
  ],
};
