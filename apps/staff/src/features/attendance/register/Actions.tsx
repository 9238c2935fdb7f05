import undo from '@iconify-icons/mdi/undo';
import { fullName } from '@rollbook/core/children/names';
import { router } from 'expo-router';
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
import { useChoices, useRegisterStore, useRowIds, useSheet } from './store';
import { totalsOf } from './totals';
import { useNeighbours } from './useNeighbours';

/** The one thing to do next: "Mark the rest present" with its Undo, then the pick-up list, and there the hand-over. */
export function MainAction() {
  const t = useT('register');
  const shared = useT('common');
  const store = useRegisterStore();
  const drafts = useDrafts((state) => state.drafts);
  const fill = useChoices((state) => state.fill);
  const pickingUp = useChoices((state) => state.filter === 'hereNow');
  const rest = useSheet(({ rows }) => restOf(rows, drafts).length);
  const unfinished = useRowIds((row) => needsReason(row, drafts[row.key]));
  const filled = useRowIds((row) => row.mark?.fillId === fill?.id && fill !== null).length;
  const waiting = useSheet(({ isLive, rows }) => (isLive ? totalsOf(rows).hereNow : 0));
  const isEmpty = useSheet(({ children, date, today }) => children.length === 0 || date > today);
  const isDone = useSheet(({ rows }) => totalsOf(rows).notMarked === 0);
  const mayHandOver = useNeighbours().length > 0;
  const [first] = unfinished;

  function findUnfinished(childId: string) {
    const child = store.sheet().rows[childId]?.child;
    if (store.views.has(childId)) store.reveal(childId);
    else if (child) store.setState({ search: fullName(child), filter: 'all' });
  }

  // Each has a key of its own, so that a double tap on one does not press the next.
  function next() {
    const button = (key: string, label: string, onPress: () => void, kind: 'action' | 'secondary' = 'action') => (
      <Button key={key} grow kind={kind} label={label} onPress={onPress} style={styles.snug} />
    );
    if (pickingUp && waiting > 0 && mayHandOver)
      return button('handOver', t('handOverTo'), () => store.setState({ handingOver: true }), 'secondary');
    if (pickingUp) return button('everyone', t('showAll'), store.showEveryone, 'secondary');
    if (rest > 0) return button('fill', t('markRest', { count: rest }), () => void markRestPresent(store));
    if (first) {
      return (
        <Touch onPress={() => findUnfinished(first)} style={[styles.said, styles.target]}>
          <Text variant="strong" color="error">
            {t('reasonsMissing', { count: unfinished.length })}
          </Text>
        </Touch>
      );
    }
    if (waiting > 0)
      return button('pickUp', t('pickUp', { count: waiting }), () =>
        store.setState({ filter: 'hereNow', search: null }),
      );
    return (
      <Text role="status" variant="strong" color="good" style={styles.said}>
        {filled > 0 ? t('filled', { count: filled }) : isDone && t('complete')}
      </Text>
    );
  }

  if (isEmpty) return <Row grow />;
  return (
    <Row grow gap="xs">
      {next()}
      {filled > 0 && !pickingUp && (
        <IconButton icon={undo} label={shared('undo')} onPress={() => void undoFill(store)} />
      )}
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
  const ofToday = useT('today');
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
      <Button grow={grow} kind="secondary" label={ofToday('noWord')} onPress={() => router.push('/today')} />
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
