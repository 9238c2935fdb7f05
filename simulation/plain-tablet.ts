import { randomUUID } from 'node:crypto';
import { syncApi } from '@rollbook/core/attendance/sync/api';
import pLimit from 'p-limit';
import { createEngine } from '../apps/staff/src/features/attendance/sync/engine/engine';

export function memoryDevice(disk = new Map<string, string>()) {
  const locks = new Map();
  return {
    cachePrefix: 'cache/',
    now: () => new Date(),
    newId: randomUUID,
    lock: (name, work) => (locks.get(name) ?? locks.set(name, pLimit(1)).get(name))(work),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
    disk: {
      keys: async () => [...disk.keys()],
      get: async (key) => disk.get(key) ?? null,
      set: async (key, value) => void disk.set(key, value),
      remove: async (key) => void disk.delete(key),
    },
  };
}

/** The app's own sync engine for one teacher, over real HTTP. */
export function openTablet(teacher, device, failures = new Map<string, number>()) {
  async function call(endpoint, input) {
    const { status, body } = await teacher
      .attempt(endpoint, input)
      .catch(() => ({ status: 0, body: { code: 'offline' } }));
    if (status === 200) return body;
    failures.set(body.code, (failures.get(body.code) ?? 0) + 1);
    throw Object.assign(new Error(body.code), { status, body, code: body.code });
  }
  const transport = { sync: (body) => call(syncApi.sync, { body }) };
  return createEngine({ device, transport, userId: teacher.userId, onChange: () => {} });
}
