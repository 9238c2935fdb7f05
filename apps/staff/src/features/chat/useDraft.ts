import type { Message } from '@rollbook/core/chat/schema';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { dropFile } from '@/src/features/media/device-files';
import type { LocalFile } from '@/src/features/media/local-file';
import { CACHE_PREFIX, readStored, removeStored, writeStored } from '@/src/services/storage';
import { useWorkspace } from '@/src/state/workspace';

const storedSchema = z.object({ clientId: z.string(), body: z.string() });

/** `mediaId` is that of `file`, once it is uploaded. */
type Draft = z.output<typeof storedSchema> & { file?: LocalFile; mediaId?: string };

const blank = (): Draft => ({ clientId: uuid(), body: '' });

/** The drafts with a file, by their keys. A file is only held, so it lasts as long as the app runs. */
const withFiles = new Map<string, Draft>();

/** What is being written in a thread. It outlives the screen, and its text a restart, until its author signs out. */
export function useDraft(conversationId: string, messages: Message[]) {
  const key = `${CACHE_PREFIX}draft/${useWorkspace().user.id}/${conversationId}`;
  const [first] = useState(() => withFiles.get(key) ?? blank());
  const [draft, setDraft] = useState(first);
  const latest = useRef(first);
  const cleared = useRef<string>(undefined);

  useEffect(() => {
    void readStored(key, storedSchema).then((stored) => {
      if (stored && latest.current === first && !first.file) setDraft((latest.current = stored));
    });
  }, [key, first]);

  function update(change: Partial<Draft>) {
    const next = { ...latest.current, ...change };
    setDraft((latest.current = next));
    if (next.file) withFiles.set(key, next);
    else withFiles.delete(key);
    const stored = { body: next.body, clientId: next.file ? uuid() : next.clientId };
    // With a full storage the draft still lasts as long as the screen.
    (next.body ? writeStored(key, stored) : removeStored(key)).catch(() => undefined);
  }

  /** An attempt that seemed to fail may have arrived, so changed content is a new message with a new id. */
  const edit = (change: Partial<Draft>) => update({ ...change, clientId: uuid() });

  function setFile(file: Draft['file']) {
    if (latest.current.file) void dropFile(latest.current.file);
    edit({ file, mediaId: undefined });
  }

  /** Takes out what was sent, and leaves what has been typed meanwhile. */
  function clear(sent: Draft) {
    if (cleared.current === sent.clientId) return;
    cleared.current = sent.clientId;
    const { body } = latest.current;
    if (sent.file) setFile(undefined);
    edit({ body: body.startsWith(sent.body) ? body.slice(sent.body.length).trimStart() : body });
  }

  // The message may have arrived although its answer did not.
  useEffect(() => {
    if (messages.some((message) => message.clientId === draft.clientId)) clear(draft);
  });

  return {
    draft,
    setBody: (body: string) => edit({ body }),
    setFile,
    setUploaded: (mediaId: string | undefined) => update({ mediaId }),
    clear,
  };
}
