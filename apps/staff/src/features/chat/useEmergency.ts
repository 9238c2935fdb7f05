import { chatApi } from '@rollbook/core/chat/api';
import type { Emergency } from '@rollbook/core/chat/schema';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { ApiError } from '@/src/services/api-error';
import { change } from '@/src/services/queries';
import { reloadThreads } from './counts';

type Attempt = Required<Emergency> & { answered?: true };

/** Every attempt about one child has the same id, so that none raises a second emergency, even with other words. */
export function useEmergency() {
  const ids = useRef(new Map<string, string>());
  const [attempt, setAttempt] = useState<Attempt>();

  function idOf(key: string) {
    const id = ids.current.get(key) ?? uuid();
    ids.current.set(key, id);
    return id;
  }

  async function raise({ childId, body }: Emergency) {
    const sent = { id: idOf(childId), childId, body };
    setAttempt(sent);
    try {
      await change(chatApi.emergency, { body: sent });
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'clientIdUsed') {
        // An earlier attempt did arrive, so the changed words follow it in its thread.
        await change(chatApi.send, { params: { id: sent.id }, body: { clientId: idOf(`${childId} ${body}`), body } });
      } else {
        // If only the answer was lost, the emergency turns up among the open ones.
        reloadThreads();
        // Past a number's limit the thread is open all the same, and shows which number was left out.
        if (code !== 'smsLimit') throw error;
      }
    }
    setAttempt({ ...sent, answered: true });
  }

  return { attempt, raise };
}
