import type { MonthlyTotals } from '@kelok/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { createLocalDate } from '@/lib/calendarDates';
import { GUTTER, SPACE } from '@/theme/metrics';
import { getTextStyle } from '@/theme/textStyles';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { useTheme } from '@/theme/useTheme';

export const CHART_HEIGHT = 160;
const Y_AXIS_WIDTH = 48;
const BAR_SPACING = 6;
const SECTION_COUNT = 4;
/** A month's name in Thai or Vietnamese is as wide as several bars. */
const BARS_PER_LABEL = { regular: 3, narrow: 4 };

/** Returns a step with one significant digit, of which `SECTION_COUNT` cover `maximum`. */
function calculateAxisStep(maximum: number): number {
  const minimumStep = Math.max(1, maximum / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return Math.ceil(minimumStep / magnitude) * magnitude;
}

/** Hidden from screen readers, which get the same values from the list of months. */
export function MonthlyDistanceChart({ months }: { months: readonly MonthlyTotals[] }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const barsPerLabel = BARS_PER_LABEL[isNarrow ? 'narrow' : 'regular'];
  const { width, fontScale } = useWindowDimensions();
  const axisWidth = Y_AXIS_WIDTH * fontScale;
  // Keeps the last month's label, which is wider than its bar, inside the screen.
  const endMargin = isNarrow ? SPACE.x2 : 0;
  const plotWidth = width - 2 * GUTTER - axisWidth - endMargin;
  const slotWidth = plotWidth / months.length;
  // Centres each label beneath the last bar of its group.
  const labelsOffset = axisWidth + (slotWidth * (barsPerLabel - 1)) / 2;
  const bars = months.map(({ distanceM }, index) => ({
    value: distanceM / 1000,
    frontColor: index === months.length - 1 ? colors.highlight : colors.action,
  }));
  const stepKm = calculateAxisStep(Math.max(...bars.map(({ value }) => value)));
  return (
    <View aria-hidden style={styles.chart}>
      <BarChart
        data={bars}
        width={plotWidth}
        height={CHART_HEIGHT}
        barWidth={slotWidth - BAR_SPACING}
        spacing={BAR_SPACING}
        initialSpacing={BAR_SPACING / 2}
        endSpacing={0}
        barBorderTopLeftRadius={SPACE.x1}
        barBorderTopRightRadius={SPACE.x1}
        noOfSections={SECTION_COUNT}
        maxValue={stepKm * SECTION_COUNT}
        formatYLabel={(label) => formatter.formatNumber(Number(label))}
        yAxisLabelWidth={axisWidth}
        yAxisLabelContainerStyle={styles.axisLabel}
        yAxisThickness={0}
        yAxisTextStyle={{ ...getTextStyle('tab', 'latin'), color: colors.textSubtle }}
        xAxisColor={colors.controlBorder}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={colors.divider}
        disablePress
        disableScroll
      />
      <View style={[styles.labels, { marginLeft: labelsOffset, width: plotWidth }]}>
        {months
          .filter((_totals, index) => (index + 1) % barsPerLabel === 0)
          .map(({ month }) => (
            <Typography
              key={month}
              variant="tab"
              color="textSubtle"
              align="center"
              style={styles.label}
            >
              {formatter.formatDate(createLocalDate(`${month}-01`), 'month')}
            </Typography>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginBottom: SPACE.x4, pointerEvents: 'none' },
  axisLabel: { justifyContent: 'flex-start' },
  labels: { flexDirection: 'row', marginTop: SPACE.x1 },
  label: { flex: 1 },
});
