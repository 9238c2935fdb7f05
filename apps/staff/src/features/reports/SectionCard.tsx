import type { Section } from '@rollbook/core/reports/sections';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, useWide } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/src/theme/tokens';
import { ChartView } from './ChartView';

type Table = NonNullable<Section['table']>;

/** A little more than a digit of the small text takes, and the margins of the screen, the card and the row. */
const [DIGIT_WIDTH, MARGINS] = [7.6, 80];

/** On a phone, a row of several figures puts them under its name. Where they do not fit side by side, each gets a line. */
function useLayout({ head, rows, total }: Table) {
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const figures = head.length - 1;
  if (wide || figures === 1) return 'beside';
  const longest = Math.max(...[...rows, total].flatMap((cells) => cells.slice(1).map((cell) => cell.length)));
  return figures * longest * DIGIT_WIDTH * fontScale <= width - MARGINS ? 'under' : 'listed';
}

interface LineProps {
  layout: ReturnType<typeof useLayout>;
  headings: string[];
  cells: string[];
  kind?: 'head' | 'total';
}

function Line({ layout, headings, cells: [name, ...figures], kind }: LineProps) {
  const head = kind === 'head';
  const plain = layout === 'under' ? 'small' : 'body';
  const variant = head ? 'tag' : kind ? (layout === 'under' ? 'tag' : 'strong') : plain;
  const color = head ? 'bronze' : 'navy';
  return (
    <View role="row" style={[styles.line, kind === 'total' && styles.total]}>
      <View role={head ? 'columnheader' : 'rowheader'} style={layout === 'beside' ? styles.name : styles.above}>
        <Text variant={head ? 'tag' : 'strong'} color={color}>
          {name}
        </Text>
      </View>
      {figures.map((figure, column) => (
        <View
          key={column}
          role={head ? 'columnheader' : 'cell'}
          style={layout === 'listed' ? styles.listed : styles.figure}
        >
          {layout === 'listed' && <Text variant="small">{headings[column + 1]}</Text>}
          <Text variant={variant} color={color} style={styles.right}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Figures({ title, table }: { title: string; table: Table }) {
  const shared = { headings: table.head, layout: useLayout(table) } as const;
  return (
    <View role="table" aria-label={title}>
      {shared.layout !== 'listed' && <Line {...shared} kind="head" cells={table.head} />}
      {table.rows.map((cells, row) => (
        <Line key={row} {...shared} cells={cells} />
      ))}
      <Line {...shared} kind="total" cells={table.total} />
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
      {table && <Figures title={title} table={table} />}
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
  listed: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  figure: { flex: 1 },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
