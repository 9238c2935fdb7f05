import type { Workspace } from '@rollbook/core/accounts/schema';
import { syncApi } from '@rollbook/core/attendance/sync/api';
import { faults } from '@rollbook/core/shared/faults';
import { onEvent } from '@/src/services/events';
import { request } from '@/src/services/http';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { firstPaint } from '@/src/services/paint';
import { device } from '@/src/services/queue/this-device';
import { hearServerTime } from '@/src/state/clock';
import { useSession } from '@/src/state/session';
import { createEngine } from './engine/engine';
import type { Transport } from './engine/transport';
import { announceChange, setEngine, useEngine } from './store';

/** Another tab may hold the cache's lock for long. */
const LONGEST_READ_MS = 500;

const transportOf = (userId: string): Transport => ({
  async sync(body) {
    await firstPaint;
    // Another tab may have signed somebody else in meanwhile.
    if (useSession.getState().profile?.user.id !== userId) throw faults.unauthorized();
    const reply = await request(syncApi.sync, { body });
    hearServerTime(reply.serverTime);
    return reply;
  },
});

const classesOf = ({ classes, locations }: Workspace) =>
  classes.map((each) => ({
    ...each,
    timeZone: locations.find((location) => location.id === each.locationId)?.timeZone ?? 'UTC',
  }));

/** Runs offline sync for the signed-in member. Returns a function that stops it. */
export function startSync(userId: string): () => void {
  const engine = createEngine({ device, transport: transportOf(userId), userId, onChange: announceChange });
  setEngine(engine);
  let workspace: Workspace | undefined;

  const subscriptions = [
    useSession.subscribe(followSession),
    onEvent('attendance.changed', ({ classId, version }) => engine.hint(classId, version)),
    onEvent('resumed', engine.resume),
    onOtherTabWrite((key) => void engine.storageChanged(key).catch(() => undefined)),
  ];

  function stop(wipeCache: boolean) {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    engine.stop({ wipeCache }).catch(() => undefined);
    if (useEngine.getState().engine === engine) setEngine(undefined);
  }

  // It stops in the same tick as the session ends, before React unmounts anything or the next user gets a token.
  function followSession() {
    const { profile } = useSession.getState();
    if (profile?.user.id !== userId || !profile.workspace) return stop(true);
    if (profile.workspace === workspace) return;
    workspace = profile.workspace;
    void engine.setClasses(classesOf(workspace));
  }

  followSession();
  return () => stop(false);
}

/** From now on, sync runs for whichever member is signed in. */
export function syncEachMember() {
  function follow() {
    const { profile } = useSession.getState();
    if (profile?.workspace && profile.user.id !== useEngine.getState().engine?.userId) startSync(profile.user.id);
  }
  useSession.subscribe(follow);
  follow();
}

/** Resolves once the registers that the device has stored are in memory. */
export const storedCopiesRead = () =>
  new Promise<void>((resolve) => {
    const unsubscribe = useEngine.subscribe(check);
    function finish() {
      unsubscribe();
      resolve();
    }
    function check() {
      if (!useEngine.getState().engine?.snapshot().isLoading) finish();
    }
    setTimeout(finish, LONGEST_READ_MS);
    check();
  });
