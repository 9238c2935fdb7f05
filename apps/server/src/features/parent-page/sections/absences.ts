import * as z from 'zod';
import { newRequestSchema, type NewRequest, type OwnChild } from '@rollbook/core/attendance/requests/schema';
import { attendanceFaults, MAX_NOTE_LENGTH, REASONS, type AbsenceRequest } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { places } from '@rollbook/core/contacts/places';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { unique } from '@rollbook/core/shared/collections';
import { Fault, faults } from '@rollbook/core/shared/faults';
import { faultOf, parseInput } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { listFamilyRequests, listOwnChildren } from '#features/attendance/requests/queries';
import { askForAbsence } from '#features/attendance/requests/service';
import { button, card, dateOf, fieldsOf, form, hidden, notice } from '../parts';
import { requestActions, requestCard } from '../requests';
import type { Refused, Section } from '../section';

const REQUESTS_PER_PAGE = 10;
const pageStart = z.coerce.number().int().min(0).max(1e9).catch(0);

const overlappedBy = (fault: unknown) =>
  fault instanceof Fault ? (fault.details.extra?.request as AbsenceRequest | undefined) : undefined;

const isSame = (request: AbsenceRequest, asked: NewRequest) =>
  (['from', 'to', 'reason', 'note'] as const).every((field) => request[field] === asked[field]);

/** One request for each ticked child. Having ticked none is reported together with any other mistakes. */
function readRequests(posted: URLSearchParams): NewRequest[] {
  const from = dateOf(posted.get('from'));
  const shared = { from, to: dateOf(posted.get('to')) || from, reason: posted.get('reason'), note: posted.get('note') };
  if (!posted.has('childId')) {
    const { error } = newRequestSchema.safeParse(shared);
    throw faults.invalid({ fields: { ...(error && faultOf(error).fields), childId: 'chooseOne' } });
  }
  return unique(posted.getAll('childId')).map((childId) => parseInput(newRequestSchema, { ...shared, childId }));
}

function askForm(language: Language, children: OwnChild[], refused: Refused | undefined) {
  const t = translator('parentAbsences', language);
  const label = translator('requestFields', language);
  const words = translator('attendanceWords', language);
  const [first] = children;
  if (!first) return notice('neutral', t('noChildren'));
  const fields = fieldsOf('ask', language, refused);
  const who = children.map((child) => ({ value: child.id, label: fullName(child) }));
  const reasons = REASONS.map((value) => ({ value, label: words(value) }));
  return card(
    t('ask'),
    form('ask', [
      children.length === 1
        ? html`<h3>${fullName(first)} · ${first.className}</h3>
            ${hidden('childId', first.id)}`
        : fields.choice('childId', 'checkbox', who, { label: t('who') }),
      fields.choice('reason', 'radio', reasons, { label: label('reason') }),
      html`<div class="columns">
        ${fields.date('from', { label: label('from'), initial: first.today })}
        ${fields.date('to', { label: label('to'), hint: label('toHint') })}
      </div>`,
      fields.text('note', { label: label('note'), most: MAX_NOTE_LENGTH }),
      button('main', t('send')),
    ]),
  );
}

export const absences: Section = {
  name: 'absences',
  module: 'attendance',
  title: (language) => translator('parentAbsences', language)('title'),

  async render(visit, refused) {
    const { db, now, query } = visit;
    const { parentId, language } = visit.parent;
    const t = translator('parentAbsences', language);
    const children = await listOwnChildren(db, parentId, now);
    const start = pageStart.parse(query.get('next'));
    const { items } = await listFamilyRequests(db, parentId, start);
    const cardOf = (request: AbsenceRequest, extendTo?: string) => {
      const child = children.find((each) => each.id === request.childId);
      return child && requestCard(visit, request, child, { others: items, refused, extendTo });
    };

    // A parent who reports days that run on from a request most likely means to extend it.
    const overlapped = refused?.action === 'ask' ? overlappedBy(refused.fault) : undefined;
    const lastAsked = refused && (dateOf(refused.form.get('to')) || dateOf(refused.form.get('from')));
    const listed = items.filter(
      ({ id }, at) => id !== overlapped?.id && (at < REQUESTS_PER_PAGE || id === refused?.form.get('requestId')),
    );
    const list = [
      listed.length > 0 && html`<h2>${t('yours')}</h2>`,
      listed.map((request) => cardOf(request)),
      items.length > REQUESTS_PER_PAGE &&
        html`<a class="button secondary" href="?next=${start + REQUESTS_PER_PAGE}">${t('older')}</a>`,
    ];
    if (start > 0 || (refused && refused.action !== 'ask')) return list;
    const enrolled = children.filter((child) => child.enrolled);
    return [
      overlapped && cardOf(overlapped, lastAsked && lastAsked > overlapped.to ? lastAsked : undefined),
      askForm(language, enrolled, refused),
      list,
    ];
  },

  actions: {
    ...requestActions,
    ask: {
      next: places.today,
      done: (language) => translator('parentAbsences', language)('sent'),
      async run({ db, parent, now }, posted) {
        for (const asked of readRequests(posted)) {
          await askForAbsence(db, parent.parentId, asked, now).catch((fault: unknown) => {
            const overlapped = overlappedBy(fault);
            if (!overlapped) throw fault;
            if (!isSame(overlapped, asked))
              throw attendanceFaults.requestOverlaps({ field: 'from', extra: { request: overlapped } });
          });
        }
      },
    },
  },
};
