import { addDays, weekdayOf, type LocalDate } from '../shared/dates';

/** Two times on the wall clock, `HH:mm`. */
export interface Times {
  startTime: string;
  endTime: string;
}

export const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const minutesOf = ({ startTime, endTime }: Times) => minuteOfDay(endTime) - minuteOfDay(startTime);

export const timesText = ({ startTime, endTime }: Times) => `${startTime}–${endTime}`;

/** The last such weekday, which may be `date` itself. */
export const latestWeekday = (weekday: number, date: LocalDate) =>
  addDays(date, -((weekdayOf(date) - weekday + 7) % 7));
