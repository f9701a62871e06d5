import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors, radius, swatchOf } from '../libs/theme';
import { useAppSelector } from '../store/hooks';
import type { RouteStop } from '../store/plan';
import { selectMarkerColor } from '../store/search/markerColor.selectors';
import { AppText } from './AppText';

/** A stop's number on a disc in the color of its map marker. */
export const StopNumber = ({ stop }: { stop: RouteStop }): ReactElement => {
  const color = useAppSelector(state => selectMarkerColor(state, stop.sale));
  const { fill, ink } = stop.visited
    ? { fill: mapColors.visited, ink: mapColors.lightRing }
    : swatchOf(color);
  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <AppText variant="title" maxFontSizeMultiplier={1.2} style={{ color: ink }}>
        {stop.number}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
