import { useIsFocused } from '@react-navigation/native';
import { REASONS, type RegisterChild } from '@rollbook/core/attendance/schema';
import { useEffect } from 'react';
import { actOn } from './marking';
import { useRegisterStore, type RegisterStore } from './store';

export const HAS_KEYBOARD = matchMedia('(pointer: fine)').matches;

const elementOf = (store: RegisterStore, childId: string) => store.views.get(childId) as HTMLElement | undefined;

export function focusRow(store: RegisterStore, childId: string) {
  const row = elementOf(store, childId);
  row?.querySelector('button')?.focus({ preventScroll: true });
  row?.scrollIntoView({ block: 'nearest' });
}

/** A Greek layout has no P and a Czech one no plain digits, so there the key's place counts. */
const keyOf = ({ key, code }: KeyboardEvent) =>
  (/^[a-z\d]$/i.test(key) ? key : (/^(?:Key|Digit)(.)$/.exec(code)?.[1] ?? key)).toLowerCase();

/** Letters and digits act only on the row that has the focus. A complete mark moves on to the next child. */
export function useRegisterKeys(listed: RegisterChild[], columns: number) {
  const store = useRegisterStore();
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;

    function handle(event: KeyboardEvent): boolean {
      const target = event.target as HTMLElement;
      const key = keyOf(event);
      const index = listed.findIndex((child) => elementOf(store, child.id)?.contains(target));
      const moveTo = (position: number) => {
        const child = listed[position];
        if (child) focusRow(store, child.id);
        return true;
      };
      if (index < 0) return key === 'arrowdown' && moveTo(listed.findIndex((child) => store.views.has(child.id)));

      const row = actOn(store, listed[index]?.id ?? '');
      if (key === 'escape') {
        row?.close();
        return moveTo(index);
      }
      if (target.matches('input, textarea')) return false;
      const step = { arrowdown: columns, arrowup: -columns, arrowright: 1, arrowleft: -1 }[key];
      if (step) return moveTo(index + step);

      const { date, today } = store.sheet();
      if (!row || event.repeat || date > today) return false;
      if (store.sheet().rows[listed[index]?.id ?? '']?.isGuest) return false;
      const reason = REASONS[Number(key) - 1];
      if (reason) row.choose(reason);
      else if (key === 'p') row.present();
      else if (key === 'a') row.absent();
      else if (key === 'delete' || key === 'backspace') row.clear();
      else return false;
      return moveTo((reason || key === 'p') && index + 1 < listed.length ? index + 1 : index);
    }

    function listener(event: KeyboardEvent) {
      if (event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal]')) return;
      if (handle(event)) event.preventDefault();
    }
    // Text fields stop their keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [store, listed, columns, focused]);
}
