import type { Section } from '@rollbook/core/reports/sections';
import { StyleSheet, View } from 'react-native';
import { Row, useWide } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/src/theme/tokens';
import { ChartView } from './ChartView';

/** On a phone, a row of several figures puts them under its name. */
function Line({ cells: [name, ...figures], kind }: { cells: string[]; kind?: 'head' | 'total' }) {
  const stacked = !useWide() && figures.length > 1;
  const head = kind === 'head';
  return (
    <View role="row" style={[styles.line, kind === 'total' && styles.total]}>
      <View role={head ? 'columnheader' : 'rowheader'} style={stacked ? styles.above : styles.name}>
        <Text variant={head ? 'small' : 'body'} color={head ? 'bronze' : 'navy'}>
          {name}
        </Text>
      </View>
      {figures.map((figure, column) => (
        <View key={column} role={head ? 'columnheader' : 'cell'} style={styles.figure}>
          <Text
            variant={head || stacked ? 'small' : 'body'}
            color={head ? 'bronze' : kind && 'navy'}
            style={styles.right}
          >
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function SectionCard({ section: { title, tiles, chart, table, note } }: { section: Section }) {
  return (
    <Card title={title}>
      {tiles && (
        <Row wrap>
          {tiles.map((tile) => (
            <View key={tile.label} style={[styles.tile, { flexBasis: Math.max(120, tile.value.length * 11 + 20) }]}>
              <StatTile {...tile} />
            </View>
          ))}
        </Row>
      )}
      {chart && <ChartView chart={chart} />}
      {table && (
        <View role="table" aria-label={title}>
          <Line kind="head" cells={table.head} />
          {table.rows.map((cells, row) => (
            <Line key={row} cells={cells} />
          ))}
          <Line kind="total" cells={table.total} />
        </View>
      )}
      {note && <Text variant={(tiles ?? table) ? 'small' : 'body'}>{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  total: { backgroundColor: colors.inset, borderBottomWidth: 0 },
  name: { flex: 2.5 },
  above: { width: '100%' },
  figure: { flex: 1 },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
