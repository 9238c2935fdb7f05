import { restoresApi } from '@rollbook/core/restores/api';

async function restored({ server, institution }) {
  const [id, at] = [crypto.randomUUID(), '2027-03-01T07:00:00.000Z'];
  await server.app.database.write(institution.id, (db) =>
    db.insert('restores', [{ id, madeAt: at, restoredAt: at, carriedOver: 0, pending: 1 }]),
  );
  return { params: { id } };
}

export const access = [
  { endpoint: restoresApi.pending, role: 'manager', own: true },
  { endpoint: restoresApi.acknowledge, role: 'manager', input: restored },
];
