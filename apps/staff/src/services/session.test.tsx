import { useSession } from '@/src/state/session';
import { startStandIn } from '@/testing/stand-in';
import { restoreSession } from './session';
import { writeStored } from './storage';

it('opens a stored session offline, whatever the API has added or dropped since', async () => {
  const { tables, switches } = startStandIn();
  switches.offline = true;
  const institution = { ...tables.institution, enabledModules: ['attendance', 'meals'], motto: 'Grow' };
  const profile = { user: tables.user, workspace: { role: 'teacher', institution, locations: [], classes: [] } };
  await writeStored('session', { profile });
  await restoreSession();
  expect(useSession.getState().profile).toEqual(profile);
});
