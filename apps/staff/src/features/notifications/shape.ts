import * as z from 'zod';

/** What the `device` twins share. */

export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

/** Where a tap leads. It comes back from the system, perhaps after an update of the app, so it is checked. */
export const destinationSchema = z.object({ href: z.string().startsWith('/'), classId: z.string() });
export type Destination = z.output<typeof destinationSchema>;

/** It may show on a lock screen, so it says nothing about a child. */
export interface LocalNotification {
  /** A later one with the same id takes its destination. */
  id: string;
  title: string;
  body: string;
  destination: Destination;
}
