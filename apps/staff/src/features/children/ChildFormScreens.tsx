import { childrenApi } from '@rollbook/core/children/api';
import type { ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { LoadState } from '@/components/ui/Loaded';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFaultText, useT } from '@/src/locales/language';
import { useApi, useFresh } from '@/src/services/queries';
import { useClass } from '@/src/state/workspace';
import { ChildForm } from './ChildForm';

export function NewChildScreen({ classId = '' }: { classId?: string }) {
  const faultText = useFaultText();
  const isArchived = useClass(classId)?.archived;
  return (
    <StaffScreen narrow title={useT('children')('add')} parent="/classes">
      {isArchived ? <Callout text={faultText('classArchived')} /> : <ChildForm classId={classId} />}
    </StaffScreen>
  );
}

export function EditChildScreen({ childId, comeBackNote }: { childId: string; comeBackNote?: ReactNode }) {
  const query = useFresh(useApi(childrenApi.get, { params: { id: childId } }));
  const child = query.data;
  return (
    <StaffScreen narrow title={useT('children')('edit')} parent="/classes">
      {child ? (
        <ChildForm classId={child.classId} child={child} comeBackNote={comeBackNote} />
      ) : (
        <LoadState query={query} />
      )}
    </StaffScreen>
  );
}
