import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { sumConsumptionByPeriod } from '@/domain/consumption';
import type { MeterKind } from '@/domain/meter';
import type { Reading, Thousandths } from '@/domain/reading';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { useMeterFormats } from './appearance';

const BAR_COUNT = 6;
const CHART_HEIGHT = 150;
/** Leaves room for the label above the highest bar. */
const SCALE_FACTOR = 1.2;
/** From here on, a label needs smaller text to fit above its bar. */
const FIVE_DIGIT_CONSUMPTION: Thousandths = 10_000_000;

/** Draws nothing until the meter has a monthly reading. */
export function ConsumptionChart({
  kind,
  readings,
}: {
  kind: MeterKind;
  readings: Reading[];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { formatPeriod, formatShortMonth } = useFormats();
  const { unit, formatAmount, formatValue } = useMeterFormats(kind);
  const [width, setWidth] = useState(0);
  const months = sumConsumptionByPeriod(readings).slice(-BAR_COUNT);
  if (months.length === 0) return null;

  /** One decimal below 100, and none above. */
  function formatBarLabel(consumption: Thousandths): string {
    return consumption < 100_000
      ? formatValue(Math.round(consumption / 100) * 100).slice(0, -2)
      : String(Math.round(consumption / 1000));
  }

  return (
    <Card>
      <Text variant="title">{t('meters.history.chart', { unit })}</Text>
      <View
        accessible
        role="img"
        aria-label={months
          .map(({ period, consumption }) => `${formatPeriod(period)}: ${formatAmount(consumption)}`)
          .join('; ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <View aria-hidden>
            <BarChart
              data={months.map(({ consumption }, index) => ({
                value: consumption,
                frontColor: index === months.length - 1 ? palette.primary : `${palette.primary}55`,
                topLabelComponent: () => (
                  <Text
                    variant={consumption < FIVE_DIGIT_CONSUMPTION ? 'caption' : 'tab'}
                    isSecondary
                    isCentered
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1}
                  >
                    {formatBarLabel(consumption)}
                  </Text>
                ),
              }))}
              width={width}
              height={CHART_HEIGHT}
              maxValue={Math.max(1, ...months.map(({ consumption }) => consumption)) * SCALE_FACTOR}
              minHeight={3}
              barWidth={width / BAR_COUNT - spacing.small}
              spacing={spacing.small}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={spacing.small}
              xAxisLabelsHeight={0}
              xAxisThickness={0}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              hideYAxisText
              hideRules
              disablePress
              disableScroll
            />
            {/* The chart's own labels have no limit on their text scale. */}
            <Row gap={0}>
              {months.map(({ period }) => (
                <Text
                  key={period}
                  variant="caption"
                  isSecondary
                  isCentered
                  maxFontSizeMultiplier={1.3}
                  style={{ width: width / BAR_COUNT }}
                >
                  {formatShortMonth(period)}
                </Text>
              ))}
            </Row>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  chart: { minHeight: CHART_HEIGHT + 36, overflow: 'hidden', pointerEvents: 'none' },
}));
