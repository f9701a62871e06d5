import { type ReactElement, useContext, useState } from 'react';
import { View } from 'react-native';
import { Marker as NativeMarker } from 'react-native-maps';
import type { MapMarkerProps } from '../../map';
import { toLatLng, toPoint } from './coordinates';
import { EchoFilterContext } from './pressEcho';

const GOOGLE_CENTER = { x: 0.5, y: 0.5 };
const APPLE_CENTER = { x: 0, y: 0 };

export const Marker = ({
  point,
  size,
  label,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement => {
  const echoFilter = useContext(EchoFilterContext);
  const [laidOut, setLaidOut] = useState(false);

  return (
    <NativeMarker
      coordinate={toLatLng(point)}
      anchor={GOOGLE_CENTER}
      centerOffset={APPLE_CENTER}
      zIndex={zIndex}
      // While this is on, Android keeps redrawing the child to a bitmap.
      tracksViewChanges={!laidOut}
      draggable={Boolean(onDragEnd)}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toPoint(nativeEvent.coordinate))}
      onPress={() => {
        echoFilter?.markerPressed();
        onPress?.();
      }}
    >
      <View
        collapsable={false}
        style={{ width: size, height: size }}
        onLayout={() => setLaidOut(true)}
        accessible
        accessibilityLabel={label}
        accessibilityRole={onPress ? 'button' : 'image'}
        onAccessibilityTap={onPress}
      >
        {children}
      </View>
    </NativeMarker>
  );
};
