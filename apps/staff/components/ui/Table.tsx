import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { cardStyle } from './Card';
import { Text } from './Text';
import { Touch } from './Touch';

export interface TableColumn<Item> {
  title: string;
  /** A string becomes a line of text. Anything else, such as a `Pill` or a `Button`, is shown as it is. */
  cell: (item: Item) => ReactNode;
  /** A fixed width. Without it the column takes `share` parts of the room that is left, one by default. */
  width?: number;
  share?: number;
  /** Aligned to the right, as amounts are. */
  end?: boolean;
  /** The column that names the record. It is bold, and it is the row's button for keyboards and screen readers. */
  main?: boolean;
  /** Shown under the column, in the last row. */
  total?: string;
}

export interface TableProps<Item> {
  /** What a screen reader calls the table. */
  label: string;
  columns: TableColumn<Item>[];
  items: Item[];
  onPress?: (item: Item) => void;
}

const cellStyle = ({ width, share = 1, end }: TableColumn<never>): ViewStyle[] => [
  styles.cell,
  width ? { width } : { flex: share },
  end ? styles.end : {},
];

function Cell<Item>({ column, item, onPress }: { column: TableColumn<Item>; item: Item; onPress?: () => void }) {
  const value = column.cell(item);
  const isText = typeof value === 'string';
  const content = isText ? (
    <Text variant={column.main ? 'strong' : 'body'} color="navy" style={[styles.text, column.end && styles.figures]}>
      {value}
    </Text>
  ) : (
    value
  );
  return (
    <View role="cell" style={cellStyle(column)}>
      {onPress && column.main ? (
        <Touch onPress={onPress} style={styles.opener}>
          {content}
        </Touch>
      ) : (
        content
      )}
    </View>
  );
}

function TableRow<Item>({ columns, item, onPress }: Pick<TableProps<Item>, 'columns' | 'onPress'> & { item: Item }) {
  const open = onPress && (() => onPress(item));
  const cells = columns.map((column, index) => <Cell key={index} column={column} item={item} onPress={open} />);
  return open ? (
    <Touch role="row" tabIndex={-1} accessible={false} onPress={open} style={[styles.row, styles.ruled]}>
      {cells}
    </Touch>
  ) : (
    <View role="row" style={[styles.row, styles.ruled]}>
      {cells}
    </View>
  );
}

/** Records in rows and columns, for a wide screen (`useWide`). A phone shows them as `ListRow`s. */
export function Table<Item extends { id: string | number }>({ label, columns, items, onPress }: TableProps<Item>) {
  return (
    <View role="table" aria-label={label} style={[cardStyle, styles.table]}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map((column, index) => (
          <View key={index} role={column.title ? 'columnheader' : 'cell'} style={cellStyle(column)}>
            <Text variant="tag" color="bronze">
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {items.map((item) => (
        <TableRow key={item.id} columns={columns} item={item} onPress={onPress} />
      ))}
      {columns.some((column) => column.total) && (
        <View role="row" style={[styles.row, styles.ruled, styles.totals]}>
          {columns.map((column, index) => (
            <View key={index} role="cell" style={cellStyle(column)}>
              <Text variant="strong" style={column.end && styles.figures}>
                {column.total}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: radii.row, overflow: 'hidden' },
  row: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  head: { minHeight: 38 },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  totals: { backgroundColor: colors.inset },
  cell: { minWidth: 0, alignItems: 'flex-start', paddingHorizontal: space.sm, paddingVertical: 2 },
  end: { alignItems: 'flex-end' },
  text: { maxWidth: '100%' },
  figures: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  opener: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
});
