import type { Standing } from '@rollbook/core/attendance/records';
import { useT } from '@/src/locales/language';

/** "Present", "Went home", "Sick · Approved" or "Not marked". */
export function useStandingText() {
  const words = useT('attendanceWords');
  return (standing: Pick<Standing, 'status' | 'reason' | 'approval'> | null, wentHome = false) => {
    if (!standing) return words('notMarked');
    if (standing.status === 'present') return words(wentHome ? 'wentHome' : 'present');
    const reason = words(standing.reason ?? 'absent');
    return standing.approval === 'none' ? reason : `${reason} · ${words(standing.approval)}`;
  };
}
