import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { cardStyle } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useFaultText, useT } from '@/src/locales/language';
import { colors, space, tones, type Tone } from '@/src/theme/tokens';
import type { EditDraft } from './engine/entry';
import type { ConflictNotice, NotSaved } from './engine/notices';
import { draftOfMine, draftOfUnsaved } from './engine/remedies';
import type { Entry } from './engine/stored';
import { submitEdit } from './hooks';
import { useEngine } from './store';
import { dotted, useWording } from './useWording';

interface Props {
  id: string;
  tone: Tone;
  headline: string;
  entry: Entry | null;
  childId: string | null;
  /** The edit that would put it right, with its button's label. */
  remedy: { label: string; draft: EditDraft | undefined };
  children: ReactNode;
}

function NoticeCard({ id, tone, headline, entry, childId, remedy: { label, draft }, children }: Props) {
  const t = useT('sync');
  const wording = useWording();
  const { run, busy, failure } = useAction();
  const { ink, tint } = tones[tone];

  const settle = (edit?: EditDraft) =>
    run(async () => {
      if (edit) await submitEdit(edit);
      await useEngine.getState().engine?.dismiss(id);
    });

  return (
    <View role="alert" style={[cardStyle, styles.card, { backgroundColor: colors[tint], borderColor: colors[ink] }]}>
      <Column gap="xs">
        <Text variant="small" color={ink}>
          {headline}
        </Text>
        {entry && (
          <Row wrap gap="xs" spread>
            <Text variant="row" style={styles.shrinks}>
              {wording.who(entry, childId)}
            </Text>
            <Text variant="small" style={styles.shrinks}>
              {wording.when(entry)}
            </Text>
          </Row>
        )}
        {children}
      </Column>
      {failure}
      <Row wrap>
        {draft && <Button grow label={label} disabled={busy} onPress={() => settle(draft)} />}
        <Button grow kind="secondary" label={t('dismiss')} disabled={busy} onPress={() => settle()} />
      </Row>
    </View>
  );
}

export function ConflictCard({ notice }: { notice: ConflictNotice }) {
  const t = useT('sync');
  const word = useT('attendanceWords');
  const wording = useWording();
  const { id, entry, conflict } = notice;
  if (conflict.kind === 'unknown' || conflict.kind === 'stillHere') {
    const headline = conflict.kind === 'unknown' ? t('unknown') : t('seenLater', { time: wording.time(conflict.at) });
    return (
      <NoticeCard
        id={id}
        tone="waiting"
        headline={headline}
        entry={entry}
        childId={conflict.childId}
        remedy={{ label: '', draft: undefined }}
      >
        <Text>{t('yours', { value: wording.what(entry, conflict.childId) })}</Text>
      </NoticeCard>
    );
  }
  const say = (value: typeof conflict.mine) => (typeof value === 'string' ? word(value) : wording.value(value));
  return (
    <NoticeCard
      id={id}
      tone="waiting"
      headline={t(conflict.kind)}
      entry={entry}
      childId={conflict.childId}
      remedy={{ label: t('useMine'), draft: draftOfMine(notice) }}
    >
      <Text>{t('yours', { value: say(conflict.mine) })}</Text>
      {conflict.kind === 'metRequest' ? (
        <Text color="navy">{t('request', { value: word(conflict.reason) })}</Text>
      ) : (
        <View>
          <Text color="navy">{t('kept', { value: say(conflict.theirs) })}</Text>
          <Text variant="small">
            {conflict.at ? dotted(conflict.byName, wording.time(conflict.at)) : t('notExpected')}
          </Text>
        </View>
      )}
    </NoticeCard>
  );
}

export function NotSavedCard({ row }: { row: NotSaved }) {
  const t = useT('sync');
  const shared = useT('common');
  const faultText = useFaultText();
  const wording = useWording();
  const remedy = { label: shared('retry'), draft: draftOfUnsaved(row) };
  return (
    <NoticeCard {...row} tone="bad" headline={t('notSaved')} remedy={remedy}>
      {row.entry && <Text>{wording.what(row.entry, row.childId)}</Text>}
      <Text color="bad">{faultText(row.code)}</Text>
    </NoticeCard>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.sm }, shrinks: { flexShrink: 1 } });
