import fire from '@iconify-icons/mdi/fire';
import inbox from '@iconify-icons/mdi/inbox-outline';
import magnify from '@iconify-icons/mdi/magnify';
import { isOpen } from '@rollbook/core/attendance/records';
import type { Register } from '@rollbook/core/attendance/schema';
import { isWithin, type LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SideBySide } from '@/components/layout/SideBySide';
import { ActionBanner } from '@/components/ui/ActionBanner';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { goToSection } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useOnline } from '@/src/state/connection';
import { useClasses, useIsManager, useLocation, useWorkspace } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { ExportButton } from '../export/ExportDialog';
import { waitingCountOf } from '../requests/count';
import type { RegisterView } from '../sync/hooks';
import { SyncNotices } from '../sync/SyncNotices';
import { AllLocations } from './AllLocations';
import { UnendedVisits, UnfinishedRegisters } from './EarlierDays';
import { NotCounted } from './NotCounted';
import { NoWord } from './NoWord';
import { Registers } from './Registers';
import { useClassesToday } from './useClassesToday';
import { WhoIsHere } from './WhoIsHere';

const openRequests = () => router.push('/requests');

function Plaque({ today }: { today: LocalDate }) {
  const formats = useFormats();
  return (
    <Card hero style={styles.plaque}>
      <Text variant="title" center>
        {useWorkspace().institution.name}
      </Text>
      <Text center>{formats.date(today, 'long')}</Text>
    </Card>
  );
}

function WaitingRequests({ registers }: { registers: RegisterView[] }) {
  const t = useT('today');
  const count = waitingCountOf(registers);
  return count > 0 && <ActionBanner title={t('requests', { count })} detail={t('waiting')} onPress={openRequests} />;
}

function ClosedToday({ register, today }: { register: Register | undefined; today: LocalDate }) {
  const t = useT('today');
  if (!register || isOpen(register, today)) return null;
  const closure = register.closures.find((each) => isWithin(today, each));
  return <Callout tone="neutral" text={closure ? `${t('closedToday')}: ${closure.name}` : t('closedToday')} />;
}

/** A manager exports the location or a class, and a teacher a class. */
function Export({ today }: { today: LocalDate }) {
  const location = useLocation();
  const whole = useIsManager() ? [{ name: location.name, locationId: location.id }] : [];
  const [first, ...rest] = [...whole, ...useClasses().map(({ id, name }) => ({ name, classId: id }))];
  return first && <ExportButton subjects={[first, ...rest]} today={today} />;
}

/**
 * The chosen location's day at a glance, from this device's copies of the registers. With `parent` it is a screen of
 * its own, for a teacher whose tab opens the register.
 */
export function TodayScreen({ parent }: { parent?: string }) {
  const t = useT('today');
  const shared = useT('tally');
  const shell = useT('menu');
  const ofSearch = useT('findChild');
  const ofClasses = useT('classes');
  const isManager = useIsManager();
  const { locations } = useWorkspace();
  const online = useOnline();
  const classes = useClasses();
  const { query, arriving, registers, rows, missing, today, stale } = useClassesToday(classes, useLocation().timeZone);
  const copies = [...registers.values()];

  function body() {
    if (classes.length === 0) {
      return (
        <EmptyState text={ofClasses(isManager ? 'empty' : 'noneOfYours')}>
          {isManager && <Button label={shared('openClasses')} onPress={() => goToSection('/classes')} />}
        </EmptyState>
      );
    }
    if (copies.length === 0) return <LoadState query={{ ...query, data: undefined }} />;
    return (
      <SideBySide>
        <>
          <WaitingRequests registers={copies} />
          <WhoIsHere rows={rows}>
            <ClosedToday register={copies[0]} today={today} />
            {stale && !online && <Callout text={shared('stale')} />}
            {!arriving && <NotCounted classes={missing} />}
            <Button icon={fire} label={shared('rollCall')} onPress={() => router.push('/roll-call')} />
          </WhoIsHere>
          <Registers classes={classes} registers={registers} today={today} />
          {isManager && locations.length > 1 && <AllLocations />}
        </>
        <>
          <NoWord rows={rows} />
          <UnendedVisits classes={classes} registers={registers} today={today} />
          <UnfinishedRegisters classes={classes} registers={registers} today={today} />
          <Card hero>
            <Button kind="secondary" icon={inbox} label={t('allRequests')} onPress={openRequests} />
            <Export today={today} />
          </Card>
        </>
      </SideBySide>
    );
  }

  return (
    <StaffScreen
      ground="dark"
      title={shell('attendance')}
      parent={parent}
      action={
        <IconButton on="dark" icon={magnify} label={ofSearch('title')} onPress={() => router.push('/child/find')} />
      }
    >
      <Plaque today={today} />
      <SyncNotices />
      {body()}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  plaque: { gap: 0, paddingVertical: space.md },
});
