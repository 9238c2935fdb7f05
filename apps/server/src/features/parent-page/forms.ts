import { Fault, faults } from '@rollbook/core/shared/faults';
import type { FastifyRequest } from 'fastify';
import { changeSettings } from '#features/contacts/settings';
import { draining, storePart } from '#features/media/receive';
import { isOn, type Action, type Section, type Visit } from './section';
import { SECTIONS } from './sections';

export const MAX_FORM_BYTES = 128 * 1024;

/** Browsers send a line break as two characters but count it as one against `maxlength`. */
const asTyped = (value: string) => value.replaceAll('\r\n', '\n');

export const parseForm = (body: string) =>
  new URLSearchParams([...new URLSearchParams(body)].map(([name, value]): [string, string] => [name, asTyped(value)]));

/** The action of this name, and the section that it belongs to. */
export function findAction(visit: Visit, name: string | null): { section: Section; action: Action } | undefined {
  for (const section of SECTIONS.filter((each) => isOn(visit, each))) {
    const action = Object.entries(section.actions ?? {}).find(([key]) => key === name)?.[1];
    if (action) return { section, action };
  }
  return undefined;
}

/** Adds the fields of a multipart request to `form`, and stores its file. A form puts the file after its other fields. */
async function readMultipart(visit: Visit, request: FastifyRequest, form: URLSearchParams) {
  const limits = { fileSize: Infinity, fieldSize: MAX_FORM_BYTES, files: 1, fields: 8 };
  const parts = request.parts({ limits });
  for (;;) {
    const { value: part, done } = await parts.next().catch(() => {
      throw faults.malformed();
    });
    if (done) return;
    if (part.type === 'field') form.append(part.fieldname, asTyped(String(part.value)));
    else if (!part.filename) part.file.resume();
    else {
      if (!findAction(visit, form.get('action'))?.action.takesFile) throw faults.notFound();
      const kind = part.mimetype.startsWith('image/') ? 'image' : 'document';
      const stored = await storePart(visit.app, visit.parent, request, part, kind).catch((fault: unknown) => {
        throw fault instanceof Fault ? new Fault(fault.status, fault.code, { ...fault.details, field: 'file' }) : fault;
      });
      form.set('mediaId', stored.id);
    }
  }
}

/** Carries out a posted form, and answers the address to show next. After a refusal, `form` holds what was typed. */
export async function submit(visit: Visit, section: Section, request: FastifyRequest, form: URLSearchParams) {
  const { app, parent, home, query } = visit;
  if (request.isMultipart()) await draining(request, () => readMultipart(visit, request, form));
  const name = form.get('action');
  const action = findAction(visit, name)?.action;
  if (!name || !action) throw faults.notFound();
  await app.database.write(parent.institutionId, async (db) => {
    await action.run({ ...visit, db }, form);
    if (action.done) await changeSettings(db, parent.parentId, { untoldAction: name });
  });
  const next = new URLSearchParams(action.next === undefined ? query : undefined);
  next.delete('done');
  if (action.done) next.set('done', name);
  return `${home}${action.next ?? `/${section.name}`}${next.size > 0 ? `?${next}` : ''}`;
}

/** What to say about the form that was just sent. It is said once, so a reload or a bookmark never repeats it. */
export async function takeConfirmation(visit: Visit) {
  const { app, parent, query, isRefresh } = visit;
  const name = query.get('done');
  const done = findAction(visit, name)?.action.done;
  if (!done || isRefresh) return undefined;
  const taken = await app.database.write(parent.institutionId, (db) =>
    db
      .update('parentSettings')
      .set({ untoldAction: null })
      .where('parentId', '=', parent.parentId)
      .where('untoldAction', '=', name)
      .returning('parentId')
      .executeTakeFirst(),
  );
  return taken && done(parent.language);
}
