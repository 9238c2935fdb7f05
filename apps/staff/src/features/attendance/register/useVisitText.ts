import type { Visit } from '@rollbook/core/attendance/schema';
import { timeIn } from '@rollbook/core/shared/dates';
import { useRegisterStore } from './store';

/** "07:42–15:31", with a question mark for a time that nobody recorded. An open visit has no end. */
export function useVisitText() {
  const { timeZone } = useRegisterStore();
  const time = (at: string | null) => at && timeIn(timeZone, new Date(at));
  return ({ arrivedAt, leftAt }: Visit) => `${time(arrivedAt) ?? '?'}–${time(leftAt) ?? ''}`;
}
