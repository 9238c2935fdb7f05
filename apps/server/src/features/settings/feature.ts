import { settingsApi } from '@rollbook/core/settings/api';
import { MODULES, type ModuleName } from '@rollbook/core/shared/modules';
import { toInstitution } from '#features/institution/queries';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';

declare module '#platform/database/changes' {
  interface Changes {
    moduleSwitched: { name: ModuleName; enabled: boolean };
  }
}

export const settings: Feature = {
  routes: [
    route(settingsApi.switchModule, async ({ db, params: { name }, body: { enabled } }) => {
      await db.lock('institutions', db.institutionId);
      const held = toInstitution(await db.institution());
      if (held.enabledModules.includes(name) === enabled) return held;

      const enabledModules = MODULES.filter((each) => (each === name ? enabled : held.enabledModules.includes(each)));
      await db.updateInstitution({ enabledModules: JSON.stringify(enabledModules) });
      await db.announce('moduleSwitched', { name, enabled });
      db.publish({ type: 'workspace.changed' });
      return { ...held, enabledModules };
    }),
  ],
};
