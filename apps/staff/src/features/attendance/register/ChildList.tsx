import accountGroup from '@iconify-icons/mdi/account-group-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import type { RegisterChild } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { searchable } from '@rollbook/core/shared/text';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { useIsManager } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { useRegister } from '../sync/hooks';
import { SyncNotices } from '../sync/SyncNotices';
import { Requests, UnfinishedElsewhere } from './AboveRows';
import { OtherButtons } from './Actions';
import { ChildRow } from './ChildRow';
import { HeldWhileMarking } from './HeldWhileMarking';
import { HAS_KEYBOARD, useRegisterKeys } from './keyboard';
import { useChoices, useMatched, useRegisterStore, useSheet } from './store';
import { swipeableList } from './Swipe';
import { useReveal } from './useReveal';
import { useRoomy } from './useRoomy';

const GAP = 6;
/** A usual class is drawn whole. A longer list keeps about as many rows mounted, so that a tap costs the same. */
const WINDOW = { initialNumToRender: 30, windowSize: 5 };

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

function Bottom() {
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
  const isManager = useIsManager();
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
  return anybody ? (
    <EmptyState text={shared('noMatches')}>
      <Button kind="secondary" label={t('showAll')} onPress={store.showEveryone} />
    </EmptyState>
  ) : (
    <EmptyState icon={accountGroup} text={t('nobody')}>
      {isManager && (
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
  const columns = useRoomy() ? 2 : 1;
  const listed = useMemo(() => {
    const words = searchable(search ?? '').split(' ');
    const found = (child: RegisterChild) => words.every((word) => searchable(fullName(child)).includes(word));
    return children.filter((child) => (matched?.has(child.id) ?? true) && found(child));
  }, [children, search, matched]);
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
  bottom: { marginTop: space.sm },
});
