import undo from '@iconify-icons/mdi/undo';
import { fullName } from '@rollbook/core/children/names';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { sizes, space } from '@/src/theme/tokens';
import { useDrafts } from './drafts';
import { markRestPresent, needsReason, restOf, undoFill } from './marking';
import { useChoices, useIsFuture, useRegisterStore, useSheet } from './store';

/** Undo appears under the finger that filled, so it sits out a double tap. */
const DOUBLE_TAP_MS = 500;

/** "Mark the rest present", then its Undo, then what is left to say. */
export function FillAction() {
  const t = useT('register');
  const shared = useT('common');
  const store = useRegisterStore();
  const rows = useSheet((state) => state.rows);
  const fill = useChoices((state) => state.fill);
  const fillId = useSheet(({ date, slotId }) => (fill?.date === date && fill.slotId === slotId ? fill.id : null));
  const drafts = useDrafts((state) => state.drafts);
  const future = useIsFuture();
  const [armed, setArmed] = useState<string | null>(null);
  useEffect(() => {
    const timer = fillId ? setTimeout(() => setArmed(fillId), DOUBLE_TAP_MS) : undefined;
    return () => clearTimeout(timer);
  }, [fillId]);

  const all = Object.values(rows);
  const rest = restOf(rows, drafts).length;
  const unfinished = all.filter((row) => needsReason(row, drafts[row.key]));
  const first = unfinished[0]?.child;
  const filled = fillId ? all.filter((row) => row.mark?.fillId === fillId).length : 0;
  const undoing = { label: shared('undo'), disabled: armed !== fillId, onPress: () => void undoFill(store) };
  if (future || all.length === 0) return <Row grow />;
  if (rest > 0) {
    return (
      <Row grow gap="xs">
        <Button
          grow
          label={t('markRest', { count: rest })}
          onPress={() => void markRestPresent(store)}
          style={styles.snug}
        />
        {filled > 0 && <IconButton icon={undo} {...undoing} />}
      </Row>
    );
  }
  return (
    <Row grow>
      {first ? (
        <Touch
          onPress={() =>
            store.views.has(first.id) ? store.reveal(first.id) : store.setState({ search: fullName(first) })
          }
          style={[styles.said, styles.target]}
        >
          <Text color="error">{t('reasonsMissing', { count: unfinished.length })}</Text>
        </Touch>
      ) : (
        <Text role="status" color="good" style={styles.said}>
          {filled > 0 ? t('filled', { count: filled }) : t('complete')}
        </Text>
      )}
      {filled > 0 && <Button kind="secondary" {...undoing} style={styles.snug} />}
    </Row>
  );
}

export function RollCallButton() {
  const t = useT('tally');
  const { classId } = useRegisterStore();
  return (
    <Button
      kind="secondary"
      label={t('rollCall')}
      onPress={() => router.push(`/roll-call?classId=${classId}`)}
      style={styles.snug}
    />
  );
}

export function OtherButtons({ grow }: { grow?: boolean }) {
  const t = useT('register');
  const store = useRegisterStore();
  const ofRequests = useT('requests');
  const anybody = useSheet((state) => state.children.length > 0);
  return (
    <>
      <Button
        grow={grow}
        kind="secondary"
        label={t('monthSheet')}
        onPress={() => router.push(`/class/${store.classId}/month`)}
      />
      {anybody && (
        <Button
          grow={grow}
          kind="secondary"
          label={ofRequests('phoned')}
          onPress={() => store.setState({ phoned: {} })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snug: { paddingHorizontal: space.md },
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  said: { flex: 1, paddingLeft: space.xs },
});
