import fileIcon from '@iconify-icons/mdi/file-table-outline';
import type { Location } from '@rollbook/core/institution/schema';
import type { ImportResult } from '@rollbook/core/roster-import/schema';
import { localDate } from '@rollbook/core/shared/fields';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DatePicker';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/Loaded';
import { useAction } from '@/components/ui/useAction';
import { StaffScreen, type StaffScreenProps } from '@/src/features/frame/StaffScreen';
import { useFaultText, useT } from '@/src/locales/language';
import { refetch } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { ClassChoice } from './ClassChoice';
import { Lookalikes } from './Lookalikes';
import { Mapping } from './Mapping';
import { Preview, Problems } from './Preview';
import { Questions } from './Questions';
import { sendList, type Answers, type Source } from './upload';

interface Props {
  frame: StaffScreenProps;
  source: Source;
  location: Location;
  classId?: string;
  onChangeSource: () => void;
  onStored: (result: ImportResult) => void;
}

export function Review({ frame, source, location, classId, onChangeSource, onStored }: Props) {
  const t = useT('rosterImport');
  const faultText = useFaultText();
  const wide = useWide();
  const today = useToday(location.timeZone);
  const [answers, setAnswers] = useState<Answers>({ classId });
  const [startsOn, setStartsOn] = useState<string>(today);
  const storing = useAction();
  const newAtFirstAttempt = useRef<number>(undefined);
  const fields = { ...answers, locationId: location.id };
  const answer = (changed: Answers) => setAnswers({ ...answers, ...changed });

  const query = useQuery({
    queryKey: ['importPreview', useId(), fields],
    queryFn: ({ signal }) => sendList(source, fields, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const list = query.data;
  const asks = list?.questions.map(({ field }) => field) ?? [];
  const count = list ? list.children.length - list.known.length : 0;
  const hasStart = localDate.safeParse(startsOn).success;
  // A preview read by an unanswered question's first option would look like a guess.
  const isRead = asks.every((field) => field === 'classId' || field === 'sameChild');

  const store = () =>
    storing.run(async () => {
      // An attempt whose reply was lost may have stored the children, and the next then finds that they are all here.
      const earlier = newAtFirstAttempt.current ?? 0;
      newAtFirstAttempt.current ??= count;
      const { stored, ...result } = await sendList(source, { ...fields, startsOn, commit: 'true' });
      void refetch();
      if (stored) onStored({ ...result, stored: { ...stored, added: Math.max(stored.added, earlier) } });
      else await query.refetch();
    });

  const footer = list && (
    <Column grow gap="sm">
      {storing.failure}
      <Button
        kind="main"
        label={asks.length > 0 ? t('answerFirst') : count > 0 ? t('import', { count }) : t('nobodyNew')}
        busy={storing.busy || query.isFetching}
        disabled={asks.length > 0 || !hasStart}
        onPress={store}
      />
    </Column>
  );

  const classChoice = (label: string) => (
    <ClassChoice
      label={label}
      locationId={location.id}
      value={answers.classId}
      onChange={(id) => answer({ classId: id })}
    />
  );
  const settings = (
    <>
      <ListRow
        icon={fileIcon}
        title={typeof source === 'string' ? t('pasted') : source.name}
        aside={<Button kind="secondary" label={t('change')} disabled={storing.busy} onPress={onChangeSource} />}
      />
      <LoadState query={query} />
      {list && <Questions list={list} location={location.name} answers={answers} onAnswer={answer} />}
      {list && isRead && (
        <Lookalikes list={list} answers={answers.sameChild} onChange={(sameChild) => answer({ sameChild })} />
      )}
      {list && list.columns.length > 0 && (
        <Mapping list={list} changes={answers.mapping} onChange={(mapping) => answer({ mapping })} />
      )}
      {list && isRead && (
        <Card>
          {asks.includes('classId')
            ? classChoice(t('ask.classId'))
            : (answers.classId !== undefined || list.problems.some(({ code }) => code === 'noClass')) &&
              classChoice(t('fallbackClass'))}
          <DateField
            label={t('startsOn')}
            today={today}
            value={startsOn}
            onChange={setStartsOn}
            error={hasStart ? undefined : faultText('badDate')}
          />
        </Card>
      )}
    </>
  );
  const outcome = list && isRead && (
    <>
      <Problems problems={list.problems} />
      <Preview list={list} />
    </>
  );

  return (
    <StaffScreen {...frame} narrow={!outcome} footer={footer}>
      <Row gap="md" style={!wide || !outcome ? styles.stacked : styles.beside}>
        <Column grow={wide && Boolean(outcome)}>{settings}</Column>
        {outcome && <Column grow={wide}>{outcome}</Column>}
      </Row>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  beside: { alignItems: 'flex-start' },
});
