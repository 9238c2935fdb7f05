import { fullName } from '@rollbook/core/children/names';
import { translator } from '@rollbook/core/locales/translator';
import { monthOf } from '@rollbook/core/shared/dates';
import { localDate } from '@rollbook/core/shared/fields';
import { formatsFor } from '@rollbook/core/shared/format';
import { html } from '@rollbook/core/shared/html';
import { loadFamilyDays } from '#features/attendance/history/family-days';
import { listOwnChildren } from '#features/attendance/requests/queries';
import { weekRows } from '../days';
import { card, notice } from '../parts';
import type { Section } from '../section';

export const month: Section = {
  name: 'month',
  module: 'attendance',
  title: (language) => translator('parentToday', language)('month'),

  async render({ db, parent: { parentId, language }, now, query }) {
    const formats = formatsFor(language);
    const children = await listOwnChildren(db, parentId, now);
    const child = children.find(({ id }) => id === query.get('child')) ?? children[0];
    if (!child) return notice('neutral', translator('parentMessages', language)('noChildren'));
    const period = monthOf(localDate.safeParse(query.get('from')).data ?? child.today);
    const own = (await loadFamilyDays(db, parentId, period, now)).find(({ childId }) => childId === child.id);
    const neighbours = [-1, 1].map((offset) => {
      const { from } = monthOf(period.from, offset);
      return html`<a class="button secondary" href="?child=${child.id}&from=${from}"
        >${formats.date(from, 'month')}</a
      >`;
    });
    return card(`${fullName(child)} · ${formats.date(period.from, 'month')}`, [
      own && html`<div class="weeks">${weekRows(own, period, child.today, language)}</div>`,
      html`<div class="actions">${neighbours}</div>`,
    ]);
  },
};
