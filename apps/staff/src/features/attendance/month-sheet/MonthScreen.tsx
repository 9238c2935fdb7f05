import download from '@iconify-icons/mdi/download';
import printer from '@iconify-icons/mdi/printer-outline';
import { sheetHtml } from '@rollbook/core/attendance/month-sheet/html';
import { monthSheet, type MonthSheet } from '@rollbook/core/attendance/month-sheet/sheet';
import { sortedByName } from '@rollbook/core/children/names';
import { chunks } from '@rollbook/core/shared/collections';
import { dateIn, monthOf, type LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { printHtml } from '@/src/services/print';
import { saveTextFile } from '@/src/services/save-file';
import { useToday } from '@/src/state/clock';
import { useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { ExportButton } from '../export/ExportDialog';
import { syncTimeOf } from '../sync/engine/registers';
import { useRegister } from '../sync/hooks';
import { useEngine } from '../sync/store';
import { SyncPill } from '../sync/SyncPill';
import { createSharedScroll } from './shared-scroll';
import { SheetGrid } from './SheetGrid';
import { TotalsByKind, TotalTiles } from './TotalsView';

const ROWS_PER_BLOCK = 13;

function Notes({ sheet, classId }: { sheet: MonthSheet; classId: string }) {
  const t = useT('monthSheet');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const forgotten = sheet.days.filter((day) => day.forgotten);
  return (
    <>
      <Card label={t('total')} aside={<SyncPill />}>
        <TotalsByKind totals={sheet.totals} />
        {sheet.closures.map(({ id, name, ...range }) => (
          <Text key={id}>{`${words('closed')}: ${name}, ${formats.range(range, 'dayMonth')}`}</Text>
        ))}
      </Card>
      {forgotten.length > 0 && (
        <Card label={t('forgotten')}>
          <Row wrap>
            {forgotten.map(({ date }) => (
              <Chip
                key={date}
                label={formats.date(date, 'short')}
                onPress={() => router.push(`/class/${classId}/attendance?date=${date}`)}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

/** `date` is any day of the month to show. Without one it is this month. */
export function MonthScreen({ group, date }: { group: LocatedClass; date: LocalDate | undefined }) {
  const t = useT('monthScreen');
  const sheetText = useT('monthSheet');
  const formats = useFormats();
  const wide = useWide();
  const content = useContentStyle();
  const { institution } = useWorkspace();
  const action = useAction();
  const today = useToday(group.location.timeZone);
  // Each month starts from its own place.
  const { month, scroll } = useMemo(
    () => ({ month: monthOf(date ?? today), scroll: createSharedScroll() }),
    [date, today],
  );
  const query = useRegister(group.id, month);
  const register = query.data;
  const sheet = useMemo(
    () => register && monthSheet({ ...register, children: sortedByName(register.children, formats) }, month, today),
    [register, formats, month, today],
  );
  const filled = sheet?.children.length ? sheet : undefined;
  const blocks = useMemo(() => chunks(filled?.children ?? [], ROWS_PER_BLOCK), [filled]);
  const name = `${group.name} ${month.from.slice(0, 7)}`;

  function print(printed: MonthSheet) {
    const title = `${group.name} · ${formats.date(month.from, 'month')}`;
    const place = `${institution.name} · ${group.location.name}`;
    // Offline, the page must not look newer than the copy that it was made from.
    const source = useEngine.getState().snapshot?.sourceFor(group.id, month);
    const syncedAt = source && syncTimeOf(source);
    const asOf = syncedAt ? dateIn(group.location.timeZone, new Date(syncedAt)) : today;
    return printHtml({ html: sheetHtml(printed, { title, place, asOf }, formats), name, landscape: true });
  }

  async function saveCsv(saved: MonthSheet) {
    const { sheetCsv } = await import('@rollbook/core/attendance/month-sheet/csv');
    await saveTextFile({ name: `${name}.csv`, mimeType: 'text/csv', text: sheetCsv(saved, formats.language) });
  }

  const buttons = filled && (
    <>
      <Button grow icon={printer} label={t('print')} onPress={() => action.run(() => print(filled))} />
      <Button
        grow
        kind="secondary"
        icon={download}
        label={t('csv')}
        onPress={() => action.run(() => saveCsv(filled))}
      />
    </>
  );
  const Halves = wide ? Row : Column;
  const header = (
    <Column>
      <Card style={styles.summary}>
        <Halves gap={wide ? 'xxl' : 'xs'}>
          <Column grow={wide} gap="xs">
            <MonthStepper month={month.from} onChange={(first) => router.setParams({ date: first })} />
            {wide && <Row>{buttons}</Row>}
          </Column>
          <Column grow={wide}>{filled && <TotalTiles totals={filled.totals} />}</Column>
        </Halves>
      </Card>
      {action.failure}
      <LoadState query={query} />
    </Column>
  );

  return (
    <StaffScreen
      title={`${sheetText('title')} · ${group.name}`}
      parent="/attendance"
      scroll={false}
      footer={!wide && buttons}
    >
      <FlatList
        data={blocks}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={5}
        keyExtractor={(_, index) => `${month.from} ${index}`}
        contentContainerStyle={content}
        ListHeaderComponent={header}
        ListEmptyComponent={sheet && <EmptyState text={t('empty')} />}
        ListFooterComponent={
          filled && (
            <Column>
              <Notes sheet={filled} classId={group.id} />
              <ExportButton subjects={[{ name: group.name, classId: group.id }]} today={today} />
            </Column>
          )
        }
        renderItem={({ item, index }) =>
          filled ? (
            <SheetGrid
              sheet={filled}
              roster={item}
              last={index === blocks.length - 1}
              classId={group.id}
              today={today}
              scroll={scroll}
            />
          ) : null
        }
      />
    </StaffScreen>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.md } });
