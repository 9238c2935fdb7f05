import type { Visit } from '@rollbook/core/attendance/schema';
import { useFormats } from '@/src/locales/language';

/** "07:42–11:00, 13:05–", with the collectors' names if asked for. A time that nobody recorded is left out. */
export function useVisitsText(timeZone: string, { collectors = false } = {}) {
  const formats = useFormats();
  const timeOf = (instant: string | null) => (instant ? formats.instant(instant, 'time', timeZone) : '');
  return (visits: readonly Visit[] = []) =>
    visits
      .map(({ arrivedAt, leftAt, collectedBy }) =>
        [
          (arrivedAt ?? leftAt) && `${timeOf(arrivedAt)}–${timeOf(leftAt)}`,
          collectors && collectedBy && `(${collectedBy})`,
        ]
          .filter(Boolean)
          .join(' '),
      )
      .filter(Boolean)
      .join(', ');
}
