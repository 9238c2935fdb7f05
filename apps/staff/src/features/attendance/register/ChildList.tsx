import accountGroup from '@iconify-icons/mdi/account-group-outline';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import type { RegisterChild } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { colors } from '@rollbook/core/shared/colors';
import { searchable } from '@rollbook/core/shared/text';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { cardStyle } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { LoadState } from '@/components/ui/Loaded';
import { useHeldUnderOverlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { useClass, useIsManager } from '@/src/state/workspace';
import { radii, space } from '@/src/theme/tokens';
import { useRegister } from '../sync/hooks';
import { SyncNotices } from '../sync/SyncNotices';
import { Requests, UnfinishedElsewhere } from './AboveRows';
import { OtherButtons } from './Actions';
import { ChildRow } from './ChildRow';
import { HeldWhileMarking } from './HeldWhileMarking';
import { HAS_KEYBOARD, useRegisterKeys } from './keyboard';
import type { Row as SheetRow } from './sheet';
import { useChoices, useMatched, useRegisterStore, useRowIds, useSheet } from './store';
import { swipeableList } from './Swipe';
import { useReveal } from './useReveal';
import { useRoomy } from './useRoomy';

const GAP = 6;
/** The first screen is drawn first. A long list keeps only so many rows mounted, so that a tap costs the same. */
const WINDOW = { initialNumToRender: 10, maxToRenderPerBatch: 20, windowSize: 5 };

const useIsNarrowed = () => useChoices((state) => state.filter !== 'all' || Boolean(state.search));

const isFolded = ({ child, booked, standing }: SheetRow, unfolded: string[] | null) =>
  !booked && (!standing || Boolean(unfolded?.includes(child.id)));

function Top() {
  const { classId } = useRegisterStore();
  return (
    <HeldWhileMarking>
      <Column gap="sm">
        <SyncNotices classId={classId} />
        <UnfinishedElsewhere />
        <Requests />
      </Column>
    </HeldWhileMarking>
  );
}

/** The children who are not booked that day. One tap on Present gives any of them an extra day. */
function NotBooked() {
  const t = useT('register');
  const store = useRegisterStore();
  const unfolded = useChoices((state) => state.unfolded);
  const isNarrowed = useIsNarrowed();
  const isToday = useSheet(({ date, today }) => date === today);
  const ids = useRowIds((row) => isFolded(row, unfolded));
  if (isNarrowed || ids.length === 0) return null;
  return (
    <Column style={styles.fold}>
      <Touch
        aria-expanded={unfolded !== null}
        onPress={() => store.setState({ unfolded: unfolded ? null : ids })}
        style={[cardStyle, styles.foldHead]}
      >
        <Text
          variant="row"
          color="secondary"
          style={styles.foldTitle}
        >{`${t(isToday ? 'notBookedToday' : 'notBooked')} · ${ids.length}`}</Text>
        <Icon icon={unfolded ? chevronUp : chevronDown} />
      </Touch>
      {unfolded && ids.map((id) => <ChildRow key={id} childId={id} />)}
    </Column>
  );
}

const Bottom = () => (
  <>
    <NotBooked />
    <Extras />
  </>
);

function Extras() {
  const t = useT('register');
  const anybody = useSheet((state) => state.children.length > 0);
  if (useRoomy()) {
    return HAS_KEYBOARD && anybody ? (
      <Text variant="small" color="navy" center style={styles.bottom}>
        {t('keys')}
      </Text>
    ) : null;
  }
  return (
    <Row wrap style={styles.bottom}>
      <OtherButtons grow />
    </Row>
  );
}

function Empty() {
  const t = useT('register');
  const shared = useT('common');
  const store = useRegisterStore();
  const ofChildren = useT('children');
  const archived = useClass(store.classId)?.archived;
  const mayAdd = useIsManager() && !archived;
  const isNarrowed = useIsNarrowed();
  const date = useSheet((state) => state.date);
  const query = useRegister(store.classId, { from: date, to: date });
  const anybody = useSheet((state) => state.children.length > 0);
  if (!query.data && isOffline(query.error)) {
    return (
      <EmptyState icon={cloudOff} text={t('notCached')}>
        <Button kind="secondary" label={shared('retry')} busy={query.isFetching} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  if (!query.data) return <LoadState query={query} />;
  if (anybody && !isNarrowed) return null;
  return anybody ? (
    <EmptyState text={shared('noMatches')}>
      <Button kind="secondary" label={t('showAll')} onPress={store.showEveryone} />
    </EmptyState>
  ) : (
    <EmptyState icon={accountGroup} text={t('nobody')}>
      {mayAdd && (
        <Button label={ofChildren('add')} onPress={() => router.push(`/child/new?classId=${store.classId}`)} />
      )}
    </EmptyState>
  );
}

const renderRow = ({ item }: { item: RegisterChild }) => <ChildRow childId={item.id} />;
const renderHalf = ({ item }: { item: RegisterChild }) => (
  <View style={styles.half}>
    <ChildRow childId={item.id} />
  </View>
);

export function ChildList() {
  const children = useSheet((state) => state.children);
  const search = useChoices((state) => state.search);
  const matched = useMatched();
  const unfolded = useChoices((state) => state.unfolded);
  const folded = useRowIds((row) => !search && !matched && isFolded(row, unfolded));
  const columns = useHeldUnderOverlay(useRoomy() ? 2 : 1);
  const listed = useMemo(() => {
    const words = searchable(search ?? '').split(' ');
    const found = (child: RegisterChild) => words.every((word) => searchable(fullName(child)).includes(word));
    return children.filter((child) => (matched?.has(child.id) ?? true) && !folded.includes(child.id) && found(child));
  }, [children, search, matched, folded]);
  useRegisterKeys(listed, columns);
  const scrolling = useReveal();

  return (
    <FlatList
      {...WINDOW}
      {...scrolling}
      key={columns}
      data={listed}
      numColumns={columns}
      renderItem={columns === 1 ? renderRow : renderHalf}
      columnWrapperStyle={columns === 1 ? undefined : styles.pair}
      ListHeaderComponent={Top}
      ListFooterComponent={Bottom}
      ListEmptyComponent={Empty}
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from a note that scrolls out of sight on Android.
      removeClippedSubviews={false}
      style={swipeableList}
      contentContainerStyle={[useContentStyle(), styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingTop: 2, paddingBottom: space.lg },
  pair: { marginHorizontal: -space.xs },
  half: { width: '50%', paddingHorizontal: space.xs },
  fold: { gap: GAP },
  foldHead: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.row,
    backgroundColor: colors.idle,
  },
  foldTitle: { flex: 1 },
  bottom: { marginTop: space.sm },
});
