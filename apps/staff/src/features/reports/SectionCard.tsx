import type { Section } from '@rollbook/core/reports/sections';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, useWide } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { colors, space } from '@/src/theme/tokens';
import { ChartView } from './ChartView';

type Table = NonNullable<Section['table']>;

/** A little more than a digit of the small text takes, and the margins of the screen, the card and the row. */
const [DIGIT_WIDTH, MARGINS] = [7.6, 80];
const NAME_WIDTH = 80;

/** On a phone, figures that leave a row's name no room go under it. Where they do not fit there either, each gets a line. */
function useLayout({ head, rows, total }: Table) {
  const wide = useWide();
  const scale = useTextScale();
  const room = (useWindowDimensions().width - MARGINS) / scale;
  const figures = head.length - 1;
  const words = [
    ...head.slice(1).flatMap((heading) => heading.split(' ')),
    ...[...rows, total].flatMap((cells) => cells.slice(1)),
  ];
  const column = Math.max(...words.map((word) => word.length)) * DIGIT_WIDTH;
  if (wide || figures === 1 || figures * column + NAME_WIDTH <= room)
    return { layout: 'beside', figureWidth: column * scale } as const;
  return { layout: figures * column <= room ? 'under' : 'listed', figureWidth: 0 } as const;
}

interface LineProps {
  layout: ReturnType<typeof useLayout>['layout'];
  /** The least width of a figure's column. */
  figureWidth: number;
  headings: string[];
  cells: string[];
  kind?: 'head' | 'total';
}

function Line({ layout, figureWidth, headings, cells: [name, ...figures], kind }: LineProps) {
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
          style={layout === 'listed' ? styles.listed : [styles.figure, { minWidth: figureWidth }]}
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
  const shared = { headings: table.head, ...useLayout(table) };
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
  const scale = useTextScale();
  return (
    <Card title={title}>
      {tiles && (
        <Row wrap>
          {tiles.map((tile) => (
            <View
              key={tile.label}
              style={[styles.tile, { flexBasis: Math.max(120, tile.value.length * 11 + 20) * scale }]}
            >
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
