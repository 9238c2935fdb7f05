import { axisLabels, axisTop, GRID_LINES } from '@rollbook/core/reports/axes';
import type { Chart } from '@rollbook/core/reports/sections';
import { formatQuantity } from '@rollbook/core/shared/money';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/src/locales/language';
import { font } from '@/src/theme/fonts';
import { colors } from '@/src/theme/tokens';

const CHARACTER_WIDTH = 7;
const LABEL_WIDTH = 120;
const WIDEST_BAR = 36;

/** The only module that imports the chart library. Reach it through `import()`. */
export default function Bars({ chart, width, height }: { chart: Chart; width: number; height: number }) {
  const language = useLanguage();
  const { labels, series } = chart;
  const top = axisTop(chart);
  const steps = Array.from({ length: GRID_LINES + 1 }, (_, line) =>
    formatQuantity(String((top * line) / GRID_LINES), language),
  );
  const axisWidth = (Math.max(...steps.map((step) => step.length)) + 1) * CHARACTER_WIDTH;
  const plotWidth = width - axisWidth;
  const group = plotWidth / labels.length;
  const barWidth = Math.min(WIDEST_BAR, group / (series.length + 1));
  const gap = group - barWidth * series.length;
  const bars = labels.flatMap((_, index) =>
    series.map(({ color, values }, position) => ({
      value: values[index],
      frontColor: color,
      spacing: position === series.length - 1 ? gap : 0,
    })),
  );
  // An empty bar, because the web applies `initialSpacing` twice.
  const margin = { value: 0, barWidth: gap / 2, spacing: 0 };
  return (
    <>
      <BarChart
        data={[margin, ...bars]}
        width={plotWidth}
        height={height - 44}
        maxValue={top}
        noOfSections={GRID_LINES}
        barWidth={barWidth}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        yAxisLabelTexts={steps}
        yAxisLabelWidth={axisWidth}
        yAxisTextStyle={styles.step}
        allowFontScaling={false}
        yAxisThickness={0}
        xAxisColor={colors.gold}
        rulesType="solid"
        rulesColor={colors.divider}
        disablePress
        disableScroll
      />
      {/* The library cuts a label to the width of one bar. */}
      <View style={[styles.labels, { left: axisWidth }]}>
        {axisLabels(chart, plotWidth, CHARACTER_WIDTH).map(({ label, at }) => (
          <Text
            key={at}
            variant="small"
            center
            maxFontSizeMultiplier={1}
            style={[styles.label, { left: at * plotWidth }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: { ...font(700), fontSize: 11, color: colors.secondary },
  labels: { position: 'absolute', bottom: 0, right: 0, height: 22 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
