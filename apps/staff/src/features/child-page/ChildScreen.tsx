import pencil from '@iconify-icons/mdi/pencil-outline';
import { historyApi } from '@rollbook/core/attendance/history/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { fullName, type Named } from '@rollbook/core/children/names';
import type { Contact, Enrolment } from '@rollbook/core/children/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { Column } from '@/components/layout/Flex';
import { SideBySide } from '@/components/layout/SideBySide';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { ChildCalendar } from '@/src/features/attendance/history/ChildCalendar';
import { ChildHistory } from '@/src/features/attendance/history/ChildHistory';
import { ChildRequests } from '@/src/features/attendance/history/ChildRequests';
import { useRegisters, type RegisterView } from '@/src/features/attendance/sync/hooks';
import { ContactDetails } from '@/src/features/contacts/Contacts';
import { ParentLinkButton } from '@/src/features/contacts/ParentLinkButton';
import { RecordDeletionButton } from '@/src/features/deletion/RecordDeletionButton';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { useEvent } from '@/src/services/events';
import { refetch, useApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useClass, useClasses, useIsManager, useLocation, useModule, useWorkspace } from '@/src/state/workspace';

interface Profile extends Named {
  birthDate: LocalDate;
  parents: Contact[];
  enrolments: Enrolment[];
}

/** What the device's registers hold of a child, so that the contacts can be reached offline. */
function cachedProfile(registers: RegisterView[], childId: string): Profile | undefined {
  const found = registers.flatMap(({ classId, children }) =>
    children.filter((child) => child.id === childId).map((child) => ({ ...child, classId })),
  );
  const enrolments = found.flatMap(({ classId, spans }) => spans.map((span) => ({ classId, ...span })));
  enrolments.sort((a, b) => a.from.localeCompare(b.from));
  return found[0] && { ...found[0], parents: found[0].contacts, enrolments };
}

function About({ child }: { child: Profile }) {
  const t = useT('childPage');
  const ofChildren = useT('children');
  const shared = useT('tally');
  const formats = useFormats();
  const { classes } = useWorkspace();
  const isManager = useIsManager();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="row">{ofChildren('born', { date: formats.date(child.birthDate) })}</Text>
        {child.enrolments.map(({ classId, from, to }) => {
          const when = to ? formats.range({ from, to }, 'medium') : t('since', { date: formats.date(from) });
          return <Text key={from}>{`${classes.find((each) => each.id === classId)?.name ?? ''} · ${when}`}</Text>;
        })}
      </Column>
      <Text variant="label" level={2}>
        {shared('contacts')}
      </Text>
      <ContactDetails contacts={child.parents} more={(parent) => isManager && <ParentLinkButton parent={parent} />} />
    </Card>
  );
}

export function ChildScreen({ childId }: { childId: string }) {
  const shared = useT('common');
  const sheetText = useT('monthSheet');
  const isManager = useIsManager();
  const withAttendance = useModule('attendance');
  const chosen = useLocation();
  const classIds = useClasses().map((each) => each.id);
  const registers = useRegisters(classIds, useToday(chosen.timeZone)).data ?? [];
  const query = useApi(childrenApi.get, { params: { id: childId } });
  const refused = Boolean(query.error) && !isOffline(query.error);
  const child: Profile | undefined = refused ? undefined : (query.data ?? cachedProfile(registers, childId));
  const { timeZone } = useClass(child?.enrolments.at(-1)?.classId)?.location ?? chosen;
  const today = useToday(timeZone);

  useEvent('attendance.changed', ({ classId }) => {
    if (!child?.enrolments.some((each) => each.classId === classId)) return;
    for (const endpoint of [historyApi.childDays, historyApi.childHistory, requestsApi.list]) void refetch(endpoint);
  });

  const edit = isManager && child && (
    <IconButton on="gold" icon={pencil} label={shared('edit')} onPress={() => router.push(`/child/${childId}/edit`)} />
  );
  return (
    <StaffScreen title={child ? fullName(child) : sheetText('child')} parent="/classes" action={edit}>
      {!child && <LoadState query={{ ...query, data: undefined }} />}
      {child && !withAttendance && <About child={child} />}
      {child && withAttendance && (
        <SideBySide>
          <>
            <About child={child} />
            <ChildCalendar childId={childId} today={today} />
          </>
          <>
            <ChildRequests childId={childId} childName={fullName(child)} registers={registers} />
            <ChildHistory childId={childId} timeZone={timeZone} />
          </>
        </SideBySide>
      )}
      {isManager && child && <RecordDeletionButton child={{ ...child, id: childId }} />}
    </StaffScreen>
  );
}
