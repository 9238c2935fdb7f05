import { childrenApi } from '@rollbook/core/children/api';
import { LoadState } from '@/components/ui/Loaded';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useApi, useFresh } from '@/src/services/queries';
import { ChildForm } from './ChildForm';

export function NewChildScreen({ classId = '' }: { classId?: string }) {
  return (
    <StaffScreen narrow title={useT('children')('add')} parent="/classes">
      <ChildForm classId={classId} />
    </StaffScreen>
  );
}

export function EditChildScreen({ childId }: { childId: string }) {
  const query = useFresh(useApi(childrenApi.get, { params: { id: childId } }));
  const child = query.data;
  return (
    <StaffScreen narrow title={useT('children')('edit')} parent="/classes">
      {child ? <ChildForm classId={child.classId} child={child} /> : <LoadState query={query} />}
    </StaffScreen>
  );
}
