import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectRouteStops } from '../../store/plan';
import { EmptyRoute } from './EmptyRoute';
import { RouteBanners } from './RouteBanners';
import { RouteFooter } from './RouteFooter';
import { RouteMap } from './RouteMap';
import { StopList } from './StopList';

export const DayRoute = ({ date }: { date: string }): ReactElement => {
  const hasStops = useAppSelector(state => selectRouteStops(state, date).length > 0);
  const [isMapExpanded, setMapExpanded] = useState(false);

  if (!hasStops) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <RouteBanners date={date} />
        <EmptyRoute />
      </ScrollView>
    );
  }
  return (
    <>
      <RouteMap date={date} expanded={isMapExpanded} onExpandedChange={setMapExpanded} />
      {!isMapExpanded && <StopList key={date} date={date} />}
      <RouteFooter date={date} />
    </>
  );
};

const styles = StyleSheet.create({ empty: { flexGrow: 1, gap: space.md, padding: space.lg } });
