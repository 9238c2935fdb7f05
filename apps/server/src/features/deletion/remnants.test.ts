import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deletionApi } from '@rollbook/core/deletion/api';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { emptyWriteAheadLog, wipeSpareRoom } from '#platform/database/sqlite-upkeep';
import { startTestServer, useTestServer } from '#testing/harness';

const server = useTestServer({ DAILY_BACKUPS: '0' });

it.skipIf(process.env.TEST_DATABASE_URL)(
  "wipes the copies that moved rows left in SQLite's file, while writes go on and every row stays",
  async () => {
    const { database, config } = server.app;
    const run = (statement) => statement.execute(database.unscoped).then(({ rows }) => rows);
    const copies = () => readFileSync(join(config.DATA_DIR, 'rollbook.sqlite'), 'latin1').split('Zebedee').length - 1;
    await run(sql`create table notes (id integer primary key, body text)`);
    await run(sql`create index notes_body on notes (body)`);
    // Scattered ids make pages split, and the longest rows need overflow pages.
    await run(sql`
      with recursive n(i) as (select 1 union all select i + 1 from n where i < 12000)
      insert into notes select i * 7919 % 100003,
        (i * 31 % 977) || iif(i % 50 = 0, 'Zebedee', 'kept') || printf('%.*c', iif(i % 499 = 0, 9000, i % 300), 'x') from n`);
    await run(sql`delete from notes where body like '%Zebedee%'`);
    await emptyWriteAheadLog(database);
    expect(copies()).toBeGreaterThan(0);
    const before = await run(sql`select * from notes`);

    let wiped = false;
    let writes = 0;
    const wiping = wipeSpareRoom(database).then((done) => (wiped = done));
    for (; !wiped && writes < 5000; writes++)
      await database.transaction(({ unscoped }) => sql`insert into notes (body) values ('new')`.execute(unscoped));
    await wiping;
    await run(sql`update notes set body = upper(body)`);
    await run(sql`update notes set body = lower(body)`);
    await emptyWriteAheadLog(database);

    expect([wiped, copies(), writes > 2]).toEqual([true, 0, true]);
    expect(await run(sql`pragma integrity_check`)).toEqual([{ integrity_check: 'ok' }]);
    expect(await run(sql`select * from notes where body <> 'new'`)).toEqual(before);
  },
);

it.skipIf(process.env.TEST_DATABASE_URL)('leaves a file alone whose pages it could mistake', async () => {
  const { app, close } = await startTestServer({ DAILY_BACKUPS: '0' });
  onTestFinished(close);
  for (const statement of [sql`pragma auto_vacuum = full`, sql`vacuum`]) await statement.execute(app.database.unscoped);
  await expect(wipeSpareRoom(app.database)).rejects.toThrow('auto_vacuum');
});

it.runIf(process.env.TEST_DATABASE_URL)('has PostgreSQL vacuum after an erasure', async () => {
  const { manager, children } = await server.daycare({ children: 1 });
  await manager.call(deletionApi.recordForChild, { params: { id: children[0].id } });
  server.setNow('2027-03-09T08:00:00Z');
  for (const job of ['erasure', 'compaction']) await server.runJob(job);
  const vacuumed = sql`select 1 from pg_stat_user_tables where relname = 'children' and last_vacuum is not null`;
  await expect.poll(async () => (await vacuumed.execute(server.app.database.unscoped)).rows).toHaveLength(1);
});
