import plus from '@iconify-icons/mdi/plus';
import school from '@iconify-icons/mdi/school-outline';
import { sortedByName } from '@rollbook/core/children/names';
import { gradebookApi } from '@rollbook/core/gradebook/api';
import type { Assessment } from '@rollbook/core/gradebook/schema';
import { useEffect, useState } from 'react';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { ClassScreen } from '@/src/features/frame/ClassScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { AssessmentDialog } from './AssessmentDialog';
import { createCursor } from './cursor';
import { draftsOf } from './drafts';
import { GradeGrid } from './GradeGrid';
import { GradePad } from './GradePad';
import { Unsaved } from './Unsaved';

export function GradebookScreen({ group }: { group: LocatedClass }) {
  const t = useT('gradebook');
  const formats = useFormats();
  /** The `next` of each newer page. */
  const [passed, setPassed] = useState<string[]>([]);
  const query = useApi(gradebookApi.list, { query: { classId: group.id, cursor: passed.at(-1) } });
  const [editing, setEditing] = useState<{ assessment?: Assessment }>();
  const [cursor] = useState(createCursor);
  const drafts = draftsOf(useWorkspace().memberId, group.id);
  const { items: assessments = [], children = [], next } = query.data ?? {};
  const roster = sortedByName(children, formats);
  useEffect(() => cursor.lay({ assessments, children: roster }));
  useEffect(() => drafts.watch(), [drafts]);

  const grid = { assessments, roster, drafts, cursor };
  const blank = query.data && assessments.length === 0 && passed.length === 0;
  const startAdding = () => {
    setPassed([]);
    setEditing({});
  };
  const add = !group.archived && <Button icon={plus} label={t('add')} onPress={startAdding} />;
  const footer = assessments.length > 0 && roster.length > 0 && (
    <Column grow gap="sm" onLayout={cursor.reveal}>
      <Unsaved drafts={drafts} />
      <GradePad {...grid} />
    </Column>
  );

  return (
    <ClassScreen group={group} tab="gradebook" footer={footer}>
      {blank ? (
        <EmptyState icon={school} text={t('empty')}>
          {add}
        </EmptyState>
      ) : (
        <Row wrap>
          {add}
          {passed.length > 0 && (
            <Button kind="secondary" label={t('newer')} onPress={() => setPassed(passed.slice(0, -1))} />
          )}
          {next && <Button kind="secondary" label={t('older')} onPress={() => setPassed([...passed, next])} />}
        </Row>
      )}
      <LoadState query={query} />
      {assessments.length > 0 && (
        <>
          <GradeGrid {...grid} onEdit={(assessment) => setEditing({ assessment })} />
          {roster.length === 0 && <EmptyState text={t('noChildren')} />}
        </>
      )}
      {editing && (
        <AssessmentDialog group={group} assessment={editing.assessment} onClose={() => setEditing(undefined)} />
      )}
    </ClassScreen>
  );
}
