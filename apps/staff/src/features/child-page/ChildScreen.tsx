import history from '@iconify-icons/mdi/history';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { fullName } from '@rollbook/core/children/names';
import { router } from 'expo-router';
import { SideBySide } from '@/components/layout/SideBySide';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/Loaded';
import { ExportButton } from '@/src/features/attendance/export/ExportDialog';
import { ChildCalendar } from '@/src/features/attendance/history/ChildCalendar';
import { ChildHistory } from '@/src/features/attendance/history/ChildHistory';
import { ChildRequests } from '@/src/features/attendance/history/ChildRequests';
import { RecordDeletionButton } from '@/src/features/deletion/RecordDeletionButton';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useIsManager, useModule } from '@/src/state/workspace';
import { About } from './About';
import { useChild } from './useChild';

export function ChildScreen({ childId }: { childId: string }) {
  const t = useT('childPage');
  const shared = useT('common');
  const sheetText = useT('monthSheet');
  const isManager = useIsManager();
  const withAttendance = useModule('attendance');
  const { child, query, registers, classId, today } = useChild(childId);

  const edit = isManager && child && (
    <IconButton on="gold" icon={pencil} label={shared('edit')} onPress={() => router.push(`/child/${childId}/edit`)} />
  );
  return (
    <StaffScreen title={child ? fullName(child) : sheetText('child')} parent="/classes" action={edit}>
      {!child && <LoadState query={{ ...query, data: undefined }} />}
      {child && !withAttendance && <About child={child} today={today} />}
      {child && withAttendance && (
        <SideBySide>
          <>
            <About child={child} today={today} />
            <ChildCalendar childId={childId} today={today} />
          </>
          <>
            <ListRow icon={history} title={t('history')} onPress={() => router.push(`/child/${childId}/history`)} />
            <ExportButton subjects={[{ name: fullName(child), childId }]} today={today} />
            <ChildRequests childId={childId} childName={fullName(child)} classId={classId} registers={registers} />
          </>
        </SideBySide>
      )}
      {isManager && child && <RecordDeletionButton child={{ ...child, id: childId }} />}
    </StaffScreen>
  );
}

export function ChildHistoryScreen({ childId }: { childId: string }) {
  const t = useT('childPage');
  const { child, timeZone } = useChild(childId);
  return (
    <StaffScreen narrow title={child ? fullName(child) : t('history')} parent="/classes">
      <ChildHistory childId={childId} timeZone={timeZone} />
    </StaffScreen>
  );
}
