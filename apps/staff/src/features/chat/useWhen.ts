import { dateIn } from '@rollbook/core/shared/dates';
import { useFormats } from '@/src/locales/language';
import { todayIn } from '@/src/state/clock';

/** The time for today, with the day for this year, and the date alone before that. */
export function useWhen(timeZone: string) {
  const formats = useFormats();
  return (at: string) => {
    const [day, today] = [dateIn(timeZone, new Date(at)), todayIn(timeZone)];
    if (day.slice(0, 4) !== today.slice(0, 4)) return formats.date(day);
    return formats.instant(at, day === today ? 'time' : 'dateTime', timeZone);
  };
}
