import type { Headcount } from '@rollbook/core/attendance/today/location-day';
import { useT } from '@/src/locales/language';

/** "9 here now · 2 went home · 1 absent". Only the first figure shows when it is 0. */
export function useHeadcountText() {
  const t = useT('today');
  return ({ hereNow, wentHome, absent }: Headcount, handedOver = 0) =>
    [
      t('hereNow', { count: hereNow }),
      handedOver > 0 && t('handedOver', { count: handedOver }),
      wentHome > 0 && t('wentHome', { count: wentHome }),
      absent > 0 && t('absent', { count: absent }),
    ]
      .filter(Boolean)
      .join(' · ');
}
