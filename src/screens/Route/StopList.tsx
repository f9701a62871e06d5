import { MINUTES_AT_STOP } from '@saturhaul/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { space } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOrigin } from '../../store/location/location.slice';
import { moveStop, selectRouteStops, selectUnvisitedStops } from '../../store/plan';
import { Dashboard } from './Dashboard';
import { LeavingTimeChip } from './LeavingTimeChip';
import { OptimizeButton } from './OptimizeButton';
import { RouteBanners } from './RouteBanners';
import { RouteShareActions } from './RouteShareActions';
import { StopOptionsSheet } from './StopOptionsSheet';
import { DRAG_DELAY_MS, StopRow } from './StopRow';
import { useRouteEstimate } from './useRouteEstimate';

// The native pan cancels the row's press when it activates, so the JS long press must fire first.
const PAN_DELAY_MS = DRAG_DELAY_MS + 100;
const DRAGGED_ROW_STYLE = { opacity: 1 };

export const StopList = ({ date }: { date: string }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stops = useAppSelector(state => selectRouteStops(state, date));
  const unvisitedStops = useAppSelector(state => selectUnvisitedStops(state, date));
  const hasOrigin = useAppSelector(selectOrigin) !== null;
  const estimate = useRouteEstimate(date);
  const [optionsSaleId, setOptionsSaleId] = useState<string | null>(null);
  const optionsStop = stops.find(stop => stop.sale.id === optionsSaleId);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  const header = (
    <View style={styles.header}>
      <Dashboard stops={stops} estimate={estimate} />
      <RouteBanners date={date} />
      {estimate && (
        <View style={styles.controls}>
          <LeavingTimeChip date={date} estimate={estimate} />
          {unvisitedStops.length > 1 && <OptimizeButton date={date} />}
        </View>
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <RouteShareActions date={date} />
      <AppText variant="caption" tone="muted" centered>
        {stops.length > 1 && `${t('route.dragHint')}\n`}
        {t('route.estimateNote', { minutes: MINUTES_AT_STOP })}
        {!hasOrigin && ` ${t('route.noOriginNote')}`}
      </AppText>
    </View>
  );

  return (
    <View style={styles.list}>
      <ReorderableList
        data={stops}
        keyExtractor={stop => stop.sale.id}
        renderItem={({ item: stop }) => (
          <StopRow
            date={date}
            stop={stop}
            estimate={estimate?.bySaleId[stop.sale.id]}
            isNext={stop === unvisitedStops[0]}
            onOptionsPress={setOptionsSaleId}
          />
        )}
        onReorder={({ from, to }) => dispatch(moveStop(date, stops[from].sale.id, to))}
        panGesture={panGesture}
        cellAnimations={DRAGGED_ROW_STYLE}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {optionsStop && (
        <StopOptionsSheet date={date} stop={optionsStop} onClose={() => setOptionsSaleId(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  footer: { gap: space.md, padding: space.lg },
});
