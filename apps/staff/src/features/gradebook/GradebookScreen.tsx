import plus from '@iconify-icons/mdi/plus';
import school from '@iconify-icons/mdi/school-outline';
import { sortedByName } from '@rollbook/core/children/names';
import { gradebookApi } from '@rollbook/core/gradebook/api';
import type { Assessment } from '@rollbook/core/gradebook/schema';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { ClassScreen } from '@/src/features/frame/ClassScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useEvent } from '@/src/services/events';
import { useApi } from '@/src/services/queries';
import { type LocatedClass } from '@/src/state/workspace';
import { AssessmentDialog } from './AssessmentDialog';
import { createCursor } from './cursor';
import { createDrafts } from './drafts';
import { GradeGrid } from './GradeGrid';
import { GradePad } from './GradePad';
import { Unsaved } from './Unsaved';

export function GradebookScreen({ group }: { group: LocatedClass }) {
  const t = useT('gradebook');
  const formats = useFormats();
  /** The `next` of each newer page. */
  const [pages, setPages] = useAddressState('pages', z.string(), '');
  const passed = pages
    .split(',')
    .filter((page) => page && gradebookApi.list.query.shape.cursor.safeParse(page).success);
  const setPassed = (cursors: string[]) => setPages(cursors.join());
  const query = useApi(gradebookApi.list, { query: { classId: group.id, cursor: passed.at(-1) } });
  const [editing, setEditing] = useState<{ assessment?: Assessment }>();
  const [cursor] = useState(createCursor);
  const [drafts] = useState(createDrafts);
  const { items: assessments = [], children = [], next } = query.data ?? {};
  const roster = sortedByName(children, formats);
  useEffect(() => cursor.lay({ assessments, children: roster }));
  useEffect(() => drafts.commitAll, [drafts]);
  useEvent('gradebook.changed', ({ classId }) => void (classId === group.id && query.refetch()));

  const grid = { assessments, roster, drafts, cursor };
  const blank = query.data && assessments.length === 0 && passed.length === 0;
  const startAdding = () => {
    setPassed([]);
    setEditing({});
  };
  const add = !group.archived && <Button icon={plus} label={t('add')} onPress={startAdding} />;
  const hasCells = assessments.length > 0 && roster.length > 0;
  const unsaved = <Unsaved classId={group.id} drafts={drafts} />;
  const footer = hasCells && (
    <Column grow gap="sm" onLayout={cursor.reveal}>
      {unsaved}
      <GradePad {...grid} />
    </Column>
  );
  const above = (
    <Column>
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
      {!hasCells && unsaved}
      {assessments.length > 0 && roster.length === 0 && <EmptyState text={t('noChildren')} />}
    </Column>
  );

  return (
    <ClassScreen group={group} tab="gradebook" footer={footer} scroll={false}>
      <GradeGrid {...grid} above={above} onEdit={(assessment) => setEditing({ assessment })} />
      {editing && (
        <AssessmentDialog group={group} assessment={editing.assessment} onClose={() => setEditing(undefined)} />
      )}
    </ClassScreen>
  );
}
