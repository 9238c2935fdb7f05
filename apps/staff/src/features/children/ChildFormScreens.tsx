import { childrenApi } from '@rollbook/core/children/api';
import { useState } from 'react';
import { LoadState } from '@/components/ui/Loaded';
import { StaffScreen } from '@/src/features/shell/StaffScreen';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { ChildForm } from './ChildForm';
import { childStrings } from './strings';

export function NewChildScreen({ classId = '' }: { classId?: string }) {
  return (
    <StaffScreen narrow title={useT(childStrings)('add')} parent="/classes">
      <ChildForm classId={classId} />
    </StaffScreen>
  );
}

export function EditChildScreen({ childId }: { childId: string }) {
  const query = useApi(childrenApi.get, { params: { id: childId } });
  // The form waits for a fresh copy: one kept from an earlier visit would save old details over newer ones.
  const [keptAt] = useState(query.dataUpdatedAt);
  const child = query.dataUpdatedAt === keptAt ? undefined : query.data;
  return (
    <StaffScreen narrow title={useT(childStrings)('edit')} parent="/classes">
      {child ? (
        <ChildForm classId={child.classId} child={child} />
      ) : (
        <LoadState query={{ ...query, data: undefined }} />
      )}
    </StaffScreen>
  );
}
