import { gradeText } from '@rollbook/core/gradebook/scales';
import { groupBy } from '@rollbook/core/shared/collections';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useStore } from 'zustand';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useAction } from '@/components/ui/useAction';
import { BacklogRow } from '@/src/backlog/BacklogRow';
import { useClashText } from '@/src/backlog/useClashText';
import { useFaultText, useLanguage, useT } from '@/src/locales/language';
import { useOnline } from '@/src/state/connection';
import { useWorkspace } from '@/src/state/workspace';
import { nameOf, type Drafts } from './drafts';
import { gradeQueue, useGradeQueue, type UnsentGrade } from './queue';

/** A grade or comment that the server refused. After a clash it shows both, and "Use mine" replaces the colleague's. */
function Refused({ unsent: { item, fault } }: { unsent: UnsentGrade }) {
  const [t, shared, sync] = [useT('gradebook'), useT('common'), useT('sync')];
  const language = useLanguage();
  const clashText = useClashText();
  const { run, failure } = useAction();
  const theirs = fault?.theirs && (fault.theirs[item.field] as string | null);
  const worded = (text?: string | null) => (text && item.field === 'value' ? gradeText(text, language) : text);
  const cell = `${item.label}: ${worded(item.text) ?? '–'}`;
  const again = () => gradeQueue().add(theirs === undefined ? item : { ...item, seen: theirs });
  return (
    <>
      <Callout tone="bad" text={t('notSaved', { cell, cause: clashText(fault, worded(theirs)) })}>
        <Row wrap>
          <Button label={fault?.theirs ? sync('useMine') : shared('retry')} onPress={() => run(again)} />
          <Button kind="secondary" label={shared('discard')} onPress={() => run(() => gradeQueue().discard(item))} />
        </Row>
      </Callout>
      {failure}
    </>
  );
}

const useUnsentGrades = () => [...useGradeQueue((state) => state.unsent).values()];

/** The one thing to know about a class's grades that the server does not have. */
export function Unsaved({ classId, drafts }: { classId: string; drafts: Drafts }) {
  const t = useT('gradebook');
  const shared = useT('common');
  const faultText = useFaultText();
  const online = useOnline();
  const unsent = useUnsentGrades().filter(({ item }) => item.classId === classId);
  const draft = Object.values(useStore(drafts.store)).find((each) => each?.fault);
  if (draft) {
    return (
      <Callout tone="bad" text={t('notSaved', { cell: nameOf(draft.cell), cause: faultText(draft.fault) })}>
        <Button kind="secondary" label={shared('discard')} onPress={() => drafts.discard(draft.cell)} />
      </Callout>
    );
  }
  const refused = unsent.find((each) => each.fault);
  if (refused) return <Refused key={refused.item.id} unsent={refused} />;
  return !online && unsent.length > 0 && <Callout text={t('keptHere', { total: unsent.length })} />;
}

/** For the sync screen, which also shows the grades of a class that can no longer be opened. */
export function UnsentGrades() {
  const t = useT('gradebook');
  const { classes } = useWorkspace();
  return [...groupBy(useUnsentGrades(), ({ item }) => item.classId)].map(([classId, unsent]) => (
    <Fragment key={classId}>
      <BacklogRow
        title={t('unsent', { total: unsent.length })}
        detail={classes.find(({ id }) => id === classId)?.name}
        unsent={unsent}
        onPress={() => router.push(`/class/${classId}/gradebook`)}
      />
      {unsent.map((each) => each.fault && <Refused key={each.item.id} unsent={each} />)}
    </Fragment>
  ));
}
