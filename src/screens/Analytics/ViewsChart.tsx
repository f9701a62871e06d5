import type { ListingStat } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G, Line, Rect, Svg, Text } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { typography, usePalette } from '../../libs/theme';
import { formatDateRange } from '../../libs/utils/listing.utils';

const MIN_COLUMN_COUNT = 7;
const MAX_COLUMN_COUNT = 14;
const BAR_WIDTH_IN_COLUMNS = 0.7;
const MAX_BAR_HEIGHT = 130;
const LABEL_HEIGHT = 22;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;

/** A bar chart of the views on the most recent days. `stats` must not be empty. */
export const ViewsChart = ({ stats }: { stats: readonly ListingStat[] }): ReactElement => {
  const { t } = useTranslation();
  const colors = usePalette();
  const days = stats.slice(-MAX_COLUMN_COUNT);
  const dateRange = formatDateRange(days);
  const maxViews = Math.max(1, ...days.map(day => day.views));
  const columnCount = Math.max(MIN_COLUMN_COUNT, days.length);
  const firstColumn = (columnCount - days.length) / 2;
  const toPercent = (columns: number): string => `${(100 * columns) / columnCount}%`;

  return (
    <View accessible role="img" aria-label={t('selling.analytics.chart', { dateRange })}>
      <Svg width="100%" height={BASELINE_Y + LABEL_HEIGHT}>
        {days.map(({ date, views }, index) => {
          const center = firstColumn + index + 0.5;
          const height = (MAX_BAR_HEIGHT * views) / maxViews;
          const dayOfMonth = Number(date.slice(-2));
          return (
            <G
              key={date}
              fontFamily={typography.caption.fontFamily}
              fontSize={11}
              textAnchor="middle"
            >
              <Rect
                x={toPercent(center - BAR_WIDTH_IN_COLUMNS / 2)}
                y={BASELINE_Y - height}
                width={toPercent(BAR_WIDTH_IN_COLUMNS)}
                height={height}
                rx={3}
                fill={colors.accent}
              />
              <Text x={toPercent(center)} y={BASELINE_Y - height - 6} fill={colors.text}>
                {String(views)}
              </Text>
              <Text x={toPercent(center)} y={BASELINE_Y + 16} fill={colors.muted}>
                {String(dayOfMonth)}
              </Text>
            </G>
          );
        })}
        <Line x1={0} x2="100%" y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.outline} />
      </Svg>
      <AppText variant="caption" tone="muted" centered>
        {dateRange}
      </AppText>
    </View>
  );
};
