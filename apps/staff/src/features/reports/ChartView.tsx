import type { Chart } from '@rollbook/core/reports/sections';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Text } from '@/components/ui/Text';
import { space } from '@/src/theme/tokens';

const Bars = lazy(() => import('./Bars'));

const HEIGHT = 220;

/** Screen readers skip it: the table below has the same figures. */
export function ChartView({ chart }: { chart: Chart }) {
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Suspense>{width > 0 && <Bars chart={chart} width={width} height={HEIGHT} />}</Suspense>
      </View>
      {chart.series.length > 1 && (
        <Row wrap style={styles.legend}>
          {chart.series.map(({ name, color }) => (
            <Row key={name} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="small">{name}</Text>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  legend: { justifyContent: 'center', columnGap: space.lg },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
