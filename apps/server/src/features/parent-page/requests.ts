import * as z from 'zod';
import { afterWithdrawal } from '@rollbook/core/attendance/requests/rules';
import type { OwnChild } from '@rollbook/core/attendance/requests/schema';
import { APPROVAL_TONES, describeRequest } from '@rollbook/core/attendance/requests/text';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { addDays } from '@rollbook/core/shared/dates';
import { id, localDate, parseInput } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { changeLastDay, withdrawRequest } from '#features/attendance/requests/service';
import { button, dateOf, fieldsOf, form, hidden, pill, unfolding, written } from './parts';
import type { Action, Refused, Visit } from './section';

/** A sick note that ended on Friday can still be extended on Monday. */
const DAYS_TO_EXTEND = 3;

const lastDaySchema = z.object({ requestId: id, to: localDate });

const isLive = ({ approval }: AbsenceRequest) => approval === 'requested' || approval === 'approved';

/** Whether a request still matters to the parent today. */
export const isCurrent = (request: AbsenceRequest, { today }: OwnChild) =>
  request.approval === 'requested' ||
  (request.approval !== 'withdrawn' && request.to >= addDays(today, -DAYS_TO_EXTEND));

interface CardOptions {
  /** The family's requests. Days added to an approved request wait as a request that continues it. */
  others: AbsenceRequest[];
  refused?: Refused;
  /** Opens "Change last day" with this date. */
  extendTo?: string;
}

const refusalOf = (request: AbsenceRequest, refused: Refused | undefined) =>
  refused?.action === 'lastDay' && refused.form.get('requestId') === request.id ? refused : undefined;

function lastDayForm(language: Language, request: AbsenceRequest, { refused, extendTo }: CardOptions) {
  const t = translator('parentAbsences', language);
  const own = refusalOf(request, refused);
  const field = fieldsOf(`last-${request.id}`, language, own).date('to', {
    label: translator('requestFields', language)('to'),
    hint: t('addedDaysWait'),
    initial: extendTo ?? request.to,
  });
  const content = form('lastDay', [hidden('requestId', request.id), field, button('action', t('save'))]);
  return unfolding(t('changeLastDay'), content, Boolean(own ?? extendTo));
}

/** Giving up the days to come: "Back tomorrow" once the absence has begun, and "Withdraw" before. */
function withdrawal(language: Language, request: AbsenceRequest, { today }: OwnChild) {
  const t = translator('parentAbsences', language);
  const which = hidden('requestId', request.id);
  if (request.from <= today && request.to > today)
    return form('lastDay', [which, hidden('to', today), button('secondary', t('backTomorrow'))]);
  const left = afterWithdrawal(request, today);
  if (!left) return null;
  const question = t(left.approval === 'withdrawn' ? 'withdrawAll' : 'withdrawRest');
  return unfolding(t('withdraw'), form('withdraw', [which, html`<p>${question}</p>`, button('danger', t('confirm'))]));
}

export function requestCard(
  { parent: { language } }: Visit,
  request: AbsenceRequest,
  child: OwnChild,
  options: CardOptions,
) {
  const { approval, note, decisionNote, parentId } = request;
  const answer =
    approval !== 'withdrawn' &&
    decisionNote &&
    translator('parentAbsences', language)('answer', { note: decisionNote });
  const mayChange = isLive(request) && (isCurrent(request, child) || options.extendTo !== undefined);
  const isContinued = options.others.some((other) => other.continuesId === request.id && isLive(other));
  const hasLastDay = !isContinued || options.extendTo !== undefined || refusalOf(request, options.refused);
  const actions = [hasLastDay && lastDayForm(language, request, options), withdrawal(language, request, child)];
  // A request in nobody's name was recorded by the staff, and its note is theirs.
  const ownNote = parentId !== null && written(note);
  return html`<article class="card">
    <div>
      <div class="spread">
        <h3>${fullName(child)}</h3>
        ${pill(APPROVAL_TONES[approval], translator('attendanceWords', language)(approval))}
      </div>
      <p>${describeRequest(request, language, child.today)}</p>
    </div>
    ${ownNote} ${answer && html`<p class="notice written ${APPROVAL_TONES[approval]}">${answer}</p>`}
    ${mayChange && html`<div class="actions">${actions}</div>`}
  </article>`;
}

export const requestActions: Record<string, Action> = {
  lastDay: {
    done: (language) => translator('parentAbsences', language)('changed'),
    async run({ db, parent, now }, posted) {
      const { requestId, to } = parseInput(lastDaySchema, {
        requestId: posted.get('requestId'),
        to: dateOf(posted.get('to')),
      });
      await changeLastDay(db, parent, requestId, to, now);
    },
  },
  withdraw: {
    done: (language) => translator('parentAbsences', language)('withdrawn'),
    async run({ db, parent, now }, posted) {
      await withdrawRequest(db, parent.parentId, parseInput(id, posted.get('requestId')), now);
    },
  },
};
