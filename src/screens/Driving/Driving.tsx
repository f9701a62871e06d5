import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '../../components/PillButton';
import { useDevice } from '../../device/DeviceContext';
import { space, themedStyles } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { drivingStarted, selectRouteStops } from '../../store/plan';
import type { ScreenProps } from '../../types/navigation.types';
import { DrivingButtons } from './DrivingButtons';
import { DrivingMap } from './DrivingMap';
import { NextStopHeader } from './NextStopHeader';
import { useLivePosition } from './useLivePosition';

/** Has no ad, no locked control and no link to a screen with either. */
export const Driving = ({ navigation, route }: ScreenProps<'Driving'>): ReactElement => {
  const { date } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const position = useLivePosition();
  const stops = useAppSelector(state => selectRouteStops(state, date));
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const nextStop = stops.find(stop => !stop.visited);

  useFocusEffect(useCallback(() => device.keepAwake(), [device]));

  useEffect(() => {
    dispatch(drivingStarted({ date }));
  }, [dispatch, date]);

  return (
    <View style={styles.screen}>
      <DrivingMap
        stops={stops}
        position={position}
        padding={{ top: headerHeight, bottom: footerHeight }}
      />
      <View
        style={[styles.overlay, { paddingTop: insets.top + space.md }]}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <NextStopHeader
          date={date}
          nextStop={nextStop}
          stopCount={stops.length}
          position={position}
          onExit={() => navigation.goBack()}
        />
      </View>
      <View
        style={[styles.overlay, { paddingBottom: insets.bottom + space.md }]}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {nextStop ? (
          <DrivingButtons date={date} sale={nextStop.sale} />
        ) : (
          <PillButton
            size="large"
            label={t('route.driving.backToRoute')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.page },
  overlay: { paddingHorizontal: space.md },
}));
