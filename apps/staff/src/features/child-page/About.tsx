import { bookedDaysOn } from '@rollbook/core/children/bookings';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { Column } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CareNote } from '@/src/features/attendance/today/CareNote';
import { useClassName } from '@/src/features/attendance/today/useRowText';
import { ContactDetails } from '@/src/features/contacts/Contacts';
import { ParentLinkButton } from '@/src/features/contacts/ParentLinkButton';
import { useFormats, useT } from '@/src/locales/language';
import { useIsManager } from '@/src/state/workspace';
import type { Profile } from './useChild';

/** What staff need at the door: the care note, whom to call, and when the child comes. */
export function About({ child, today }: { child: Profile; today: LocalDate }) {
  const t = useT('childPage');
  const ofChildren = useT('children');
  const shared = useT('tally');
  const formats = useFormats();
  const nameOf = useClassName();
  const isManager = useIsManager();
  const since = (date: LocalDate) => t('since', { date: formats.date(date) });
  const daysText = (weekdays: number[] | null) =>
    weekdays?.map((weekday) => formats.weekday(weekday)).join(', ') ?? ofChildren('everyOpenDay');
  const heading = (text: string) => (
    <Text variant="label" level={2}>
      {text}
    </Text>
  );

  return (
    <Card>
      {child.careNote ? (
        <Column gap="xs">
          {heading(ofChildren('careNote'))}
          <CareNote note={child.careNote} />
        </Column>
      ) : null}
      {heading(shared('contacts'))}
      <ContactDetails contacts={child.parents} more={(parent) => isManager && <ParentLinkButton parent={parent} />} />
      <Column gap="xs">
        {heading(ofChildren('bookedDays'))}
        <Text variant="row">{daysText(bookedDaysOn(child.bookings, today))}</Text>
        {child.bookings
          .filter(({ from }) => from > today)
          .map(({ from, weekdays }) => (
            <Text key={from}>{`${daysText(weekdays)} · ${since(from)}`}</Text>
          ))}
        {child.enrolments.map(({ classId, from, to }) => (
          <Text key={from}>{`${nameOf(classId)} · ${to ? formats.range({ from, to }, 'medium') : since(from)}`}</Text>
        ))}
        <Text>{ofChildren('born', { date: formats.date(child.birthDate) })}</Text>
      </Column>
    </Card>
  );
}
