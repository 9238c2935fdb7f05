import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../shared/dates';
import { billingDayFrom, monthKey, mustTake, nextReminderOn, openStatus } from './rules';

const options = { seed: 7, numRuns: 300 };
const DUE = '2027-03-15';

it('moves an invoice only along the permitted changes of status, and sends it once', () => {
  const PERMITTED = [
    'draft sent',
    'sent overdue',
    'sent paid',
    'overdue paid',
    'draft void',
    'sent void',
    'overdue void',
  ];
  const LEADS_TO = { send: 'sent', pay: 'paid', void: 'void' };
  fc.assert(
    fc.property(fc.array(fc.constantFrom('edit', 'send', 'remind', 'pay', 'void', 'wait')), (steps) => {
      let status: any = 'draft';
      let sends = 0;
      for (const step of steps) {
        const before = status;
        if (step === 'wait') status = status === 'sent' ? openStatus(DUE, addDays(DUE, 1)) : status;
        else {
          let taken = false;
          try {
            taken = mustTake(status, step);
          } catch (fault) {
            expect(fault.status).toBe(409);
          }
          if (before === 'paid' || before === 'void') expect(taken).toBe(false);
          else if (step === 'void' || step === 'edit') expect(taken).toBe(true);
          else expect(taken).toBe((step === 'send') === (before === 'draft'));
          if (taken) status = LEADS_TO[step] ?? status;
          if (taken && step === 'send') sends++;
        }
        if (status !== before) expect(PERMITTED).toContain(`${before} ${status}`);
      }
      expect(sends).toBeLessThanOrEqual(1);
    }),
    options,
  );
});

it('reminds once for each of days 0, 3 and 7 that a run sees as the latest, whenever the job runs', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -3, max: 12 })), (days) => {
      const runs = days.sort((a, b) => a - b);
      const invoice = { dueDate: DUE, remindersSent: 0, remindedOn: null } as any;
      for (const today of runs.map((day) => addDays(DUE, day))) {
        const next = nextReminderOn(invoice);
        if (next && next <= today)
          Object.assign(invoice, { remindersSent: invoice.remindersSent + 1, remindedOn: today });
      }
      const seen = new Set(runs.flatMap((day) => [7, 3, 0].find((each) => each <= day) ?? []));
      expect(invoice.remindersSent).toBe(seen.size);
    }),
    options,
  );
  expect(nextReminderOn({ dueDate: '2027-06-01', remindersSent: 3, remindedOn: '2027-03-22' })).toBeNull();
});

it('bills on the chosen day, never in the past and never twice in a month', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 28 }), fc.nat(800), fc.boolean(), (dayOfMonth, days, billed) => {
      const from = addDays(DUE, days);
      const next = billingDayFrom({ dayOfMonth, billedMonth: billed ? monthKey(from) : null }, from);
      expect(Number(next.slice(8))).toBe(dayOfMonth);
      expect(next >= from && next < addDays(from, 60)).toBe(true);
      expect(monthKey(next) === monthKey(from)).toBe(!billed && Number(from.slice(8)) <= dayOfMonth);
    }),
    options,
  );
});
