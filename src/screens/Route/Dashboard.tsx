import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figures } from '../../components/Figures';
import { radius, space, themedStyles } from '../../libs/theme';
import { formatClockTime, formatMiles } from '../../libs/utils/format.utils';
import type { RouteStop } from '../../store/plan';
import type { RouteEstimate } from './useRouteEstimate';

interface Props {
  stops: readonly RouteStop[];
  estimate: RouteEstimate | null;
}

export const Dashboard = ({ stops, estimate }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const visitedCount = stops.filter(stop => stop.visited).length;
  const figures = [
    {
      value: t('route.dashboard.count', { visited: visitedCount, total: stops.length }),
      caption: t('route.dashboard.visited'),
    },
    { value: formatMiles(estimate?.remainingMeters ?? 0), caption: t('route.dashboard.distance') },
    {
      value: estimate ? formatClockTime(estimate.lastArrivalTime) : t('route.dashboard.none'),
      caption: t('route.dashboard.arrival'),
    },
  ];
  return (
    <View style={styles.dashboard}>
      <Figures figures={figures} />
      <View
        role="progressbar"
        aria-label={t('route.dashboard.progress')}
        aria-valuemin={0}
        aria-valuemax={stops.length}
        aria-valuenow={visitedCount}
        style={styles.progress}
      >
        {stops.map(({ sale, visited }) => (
          <View key={sale.id} style={[styles.segment, visited && styles.visitedSegment]} />
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  dashboard: { gap: space.md },
  progress: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
  visitedSegment: { backgroundColor: colors.accent },
}));
