import * as z from 'zod';
import { afterWithdrawal } from '@rollbook/core/attendance/requests/rules';
import { newRequestSchema, type NewRequest, type OwnChild } from '@rollbook/core/attendance/requests/schema';
import { APPROVAL_TONES, describeRequest } from '@rollbook/core/attendance/requests/text';
import { attendanceFaults, MAX_NOTE_LENGTH, REASONS, type AbsenceRequest } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { unique } from '@rollbook/core/shared/collections';
import { Fault, faults } from '@rollbook/core/shared/faults';
import { faultOf, id, parseInput } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { readTypedDate } from '@rollbook/core/shared/typed-date';
import { listFamilyRequests, listOwnChildren } from '#features/attendance/requests/queries';
import { askForAbsence, withdrawRequest } from '#features/attendance/requests/service';
import { button, card, confirmed, fieldsOf, form, hidden, notice, pill, written } from '../parts';
import type { Refused, Section } from '../section';

const pageStart = z.coerce.number().int().min(0).max(1e9).catch(0);

const overlappedBy = (fault: unknown) =>
  fault instanceof Fault ? (fault.details.extra?.request as AbsenceRequest | undefined) : undefined;

const isSame = (request: AbsenceRequest, asked: NewRequest) =>
  (['from', 'to', 'reason', 'note'] as const).every((field) => request[field] === asked[field]);

/** One request for each ticked child. Having ticked none is reported together with any other mistakes. */
function readRequests(posted: URLSearchParams): NewRequest[] {
  // A browser without a date picker sends the date as it was typed.
  const dateOf = (typed: string | null) => readTypedDate(typed ?? '', 'dmy') ?? typed?.trim();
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

function withdrawal(language: Language, request: AbsenceRequest, child: OwnChild) {
  const t = translator('parentAbsences', language);
  const left = afterWithdrawal(request, child.today);
  if (!left) return null;
  const question = t(left.approval === 'withdrawn' ? 'withdrawAll' : 'withdrawRest');
  return confirmed(
    t('withdraw'),
    form('withdraw', [hidden('requestId', request.id), html`<p>${question}</p>`, button('danger', t('confirm'))]),
  );
}

function requestItem(language: Language, request: AbsenceRequest, child: OwnChild) {
  const { approval, note, decisionNote } = request;
  const answer =
    approval !== 'withdrawn' &&
    decisionNote &&
    translator('parentAbsences', language)('answer', { note: decisionNote });
  return html`<article class="item">
    <div class="spread">
      <h3>${fullName(child)}</h3>
      ${pill(APPROVAL_TONES[approval], translator('attendanceWords', language)(approval))}
    </div>
    <p>${describeRequest(request, language, child.today)}</p>
    ${written(note)} ${answer && html`<p class="notice written ${APPROVAL_TONES[approval]}">${answer}</p>`}
    ${withdrawal(language, request, child)}
  </article>`;
}

export const absences: Section = {
  name: 'absences',
  module: 'attendance',
  title: (language) => translator('parentAbsences', language)('title'),

  async render({ db, parent: { parentId, language }, now, query }, refused) {
    const t = translator('parentAbsences', language);
    const children = await listOwnChildren(db, parentId, now);
    const start = pageStart.parse(query.get('next'));
    const { items, next } = await listFamilyRequests(db, parentId, start);
    const itemOf = (request: AbsenceRequest) => {
      const child = children.find((each) => each.id === request.childId);
      return child && requestItem(language, request, child);
    };

    const overlapped = overlappedBy(refused?.fault);
    const enrolled = children.filter((child) => child.enrolled);
    const asking = askForm(language, enrolled, refused?.action === 'ask' ? refused : undefined);
    const list = card(t('yours'), [
      items.length > 0 ? items.map(itemOf) : html`<p>${t('noneYet')}</p>`,
      next && html`<a class="button secondary" href="?next=${next}">${t('older')}</a>`,
    ]);
    // Straight after sending or withdrawing the parent sees the result, and not an empty form that looks unsent.
    const listFirst = !refused && (query.has('done') || start > 0);
    if (listFirst) return [list, asking];
    const jump = items.length > 0 && !refused && html`<a class="button action" href="#yours">${t('seeAnswers')}</a>`;
    return [jump, overlapped && itemOf(overlapped), asking, html`<div id="yours">${list}</div>`];
  },

  actions: {
    ask: {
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
    withdraw: {
      done: (language) => translator('parentAbsences', language)('withdrawn'),
      async run({ db, parent, now }, posted) {
        await withdrawRequest(db, parent.parentId, parseInput(id, posted.get('requestId')), now);
      },
    },
  },
};
