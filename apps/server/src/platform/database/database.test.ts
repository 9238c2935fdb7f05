import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

it('keeps transactions that arrive together apart: one that fails leaves nothing, and announces nothing', async () => {
  const { institution, location } = await server.daycare({ children: 0 });
  const { database } = server.app;
  const heard = [];
  database.signals.on('signal', (signal) => 'wake' in signal && heard.push(signal.wake));
  const names = Array.from({ length: 30 }, (_, n) => `Closure ${n}`);
  const fails = (name) => name.endsWith('3');

  const outcomes = await Promise.allSettled(
    names.map((name) =>
      database.write(institution.id, async (db) => {
        const row = {
          id: crypto.randomUUID(),
          locationId: location.id,
          from: '2027-03-01',
          to: '2027-03-01',
          name,
        } as const;
        await db.insert('closures', [row]);
        db.notify({ wake: name });
        if (fails(name)) await db.insert('closures', [row]);
        return name;
      }),
    ),
  );

  const kept = names.filter((name) => !fails(name));
  expect(outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : []))).toEqual(kept);
  const stored = await database.read(institution.id).from('closures').select('name').execute();
  expect(stored.map((row) => row.name).sort()).toEqual(kept.toSorted());
  await expect.poll(() => heard.toSorted()).toEqual(kept.toSorted());
});
