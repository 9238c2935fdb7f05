import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { accountsApi } from '@rollbook/core/accounts/api';
import { chatApi } from '@rollbook/core/chat/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { expect, it, onTestFinished } from 'vitest';
import { client } from '#testing/client';
import { PASSWORD } from '#testing/daycare';
import { freshInstallation, startTestServer } from '#testing/harness';

const stored = (name) => readFileSync(join(import.meta.dirname, '../../../../../formats/0.1.0', name));

it("keeps release 0.1.0's SMS records, and shows a parent no old thread as new", async () => {
  const { env, remove } = await freshInstallation();
  writeFileSync(join(env.DATA_DIR, 'rollbook.sqlite'), gunzipSync(stored('rollbook.sqlite.gz')));
  const server = await startTestServer({ DATA_DIR: env.DATA_DIR, DATABASE_URL: '' });
  onTestFinished(() => server.close().then(remove));
  const body = { provider: 'password', email: JSON.parse(String(stored('expected.json'))).manager, password: PASSWORD };
  const manager = client(server.url, await server.anonymous.call(accountsApi.signIn, { body }));

  const { id } = (await manager.call(chatApi.list)).items.find(({ urgent }) => urgent);
  const { results } = await manager.call(chatApi.get, { params: { id } });
  expect(results).toMatchObject([
    { phone: '+420777246802', status: 'noGateway' },
    { phone: '+420777913579', status: 'noGateway' },
  ]);
  const { token } = await manager.call(contactsApi.link, { params: { id: results[0].parentId } });
  const { items } = await client(server.url, { accessToken: token }).call(chatApi.parentList);
  expect(items).toContainEqual(expect.objectContaining({ id, unread: false }));
});
