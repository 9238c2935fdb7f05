import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { ApiError } from '@/src/services/api-error';
import { createOutbox } from './outbox';

const schema = z.object({ id: z.string(), cell: z.string(), value: z.number() });

const steps = fc.array(
  fc.record({
    act: fc.constantFrom('give', 'give', 'give', 'refused', 'toggle', 'loseReply', 'restart'),
    cell: fc.constantFrom('a', 'b', 'c'),
  }),
  { maxLength: 20 },
);

test('through cuts, lost replies and restarts, the last item of each subject ends stored or visibly failed', () =>
  fc.assert(
    fc.asyncProperty(steps, async (acts) => {
      const [values, stored, last, turns] = [new Map(), new Map(), new Map(), new Map()];
      const net = { online: true, losesReply: false };
      const device = {
        disk: {
          keys: async () => [...values.keys()],
          get: async (key) => values.get(key) ?? null,
          set: async (key, value) => void values.set(key, value),
          remove: async (key) => void values.delete(key),
        },
        cachePrefix: 'cache/',
        lock: (name, work) => turns.set(name, (turns.get(name) ?? Promise.resolve()).then(work, work)).get(name),
        now: () => new Date(),
        newId: randomUUID,
        after(_, run) {
          const timer = setTimeout(run, 1);
          return () => clearTimeout(timer);
        },
      };
      async function send({ cell, value }) {
        if (!net.online) throw new ApiError(0, { code: 'offline' });
        if (value < 0) throw new ApiError(422, { code: 'invalid' });
        stored.set(cell, value);
        if (!net.losesReply) return;
        net.losesReply = false;
        throw new ApiError(0, { code: 'timeout' });
      }
      const rules = {
        name: 'cells',
        schema,
        subjectOf: ({ cell }) => cell,
        send,
        onSentElsewhere: async () => undefined,
      };
      const start = () =>
        createOutbox(
          { ...rules, mayRetry: ({ status }: any) => status === 0 },
          { device, userId: 'teacher', isReachable: async () => net.online, onChange: () => undefined },
        );

      let outbox = start();
      for (const [n, { act, cell }] of acts.entries()) {
        if (act === 'toggle') net.online = !net.online;
        else if (act === 'loseReply') net.losesReply = true;
        else if (act === 'restart') {
          outbox.stop();
          // An app that was closed does no more work.
          await new Promise((resolve) => setImmediate(resolve));
          outbox = start();
        } else {
          last.set(cell, act === 'give' ? n : -1 - n);
          await outbox.add({ cell, value: last.get(cell) });
        }
      }
      net.online = true;
      await vi.waitFor(
        () => {
          for (const [cell, value] of last) {
            if (value < 0)
              expect(outbox.unsent().get(cell)).toMatchObject({ item: { value }, fault: { code: 'invalid' } });
            else expect([stored.get(cell), outbox.unsent().get(cell)]).toEqual([value, undefined]);
          }
        },
        { interval: 2, timeout: 2000 },
      );
      outbox.stop();
    }),
    { seed: 13 },
  ));
