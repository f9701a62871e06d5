import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import type { MapPadding, MapSurfaceProps } from '../../map';
import { toLatLng, toMapRegion, toNativeRegion, toPoint } from './coordinates';
import { layerProps } from './layerProps';
import { createEchoFilter, EchoFilterContext } from './pressEcho';

const MOVE_MS = 350;

/**
 * Android rebuilds the map when its screen is re-attached, and may lose the padding. Only a changed
 * prop is sent again, so each rebuild shifts it by far less than a pixel.
 */
const resent = (padding: MapPadding, rebuilds: number): MapPadding => ({
  ...padding,
  bottom: padding.bottom + (rebuilds % 2) / 100,
});

export const Surface = ({
  ref,
  label,
  layers,
  initialRegion,
  padding,
  interactive,
  showsUser,
  onReady,
  onRegionSettled,
  onPress,
  onPan,
  children,
}: MapSurfaceProps): ReactElement => {
  const map = useRef<MapView>(null);
  const [echoFilter] = useState(createEchoFilter);
  const [timesReady, setTimesReady] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      show: region => map.current?.animateToRegion(toNativeRegion(region), MOVE_MS),
      centerOn: point =>
        map.current?.animateCamera({ center: toLatLng(point) }, { duration: MOVE_MS }),
    }),
    [],
  );

  return (
    // Google's map swallows touches even when it can't move, so a page couldn't scroll over it.
    // In a collapsable view, a `pointerEvents` change re-parents the map, and Android rebuilds it.
    <View collapsable={false} style={styles.fill} pointerEvents={interactive ? 'auto' : 'none'}>
      <MapView
        ref={map}
        {...layerProps(layers)}
        style={styles.fill}
        accessibilityLabel={label}
        initialRegion={toNativeRegion(initialRegion)}
        mapPadding={resent(padding, Math.max(timesReady - 1, 0))}
        showsUserLocation={showsUser}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        onMapReady={() => {
          setTimesReady(times => times + 1);
          onReady?.();
        }}
        onRegionChangeComplete={region => onRegionSettled?.(toMapRegion(region))}
        // Apple never sets a region change's `isGesture`.
        onPanDrag={onPan && (() => onPan())}
        onPress={({ nativeEvent }) => {
          if (!echoFilter.isEcho(nativeEvent)) {
            onPress?.(toPoint(nativeEvent.coordinate));
          }
        }}
      >
        <EchoFilterContext value={echoFilter}>{children}</EchoFilterContext>
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
