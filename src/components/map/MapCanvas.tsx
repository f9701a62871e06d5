import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { MapPadding, MapSurfaceProps } from '../../device/map';
import { useMapLayers } from '../../libs/hooks/useMapLayers';
import { space } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { LayerRemarks } from './LayerRemarks';
import { StatusBarBacking } from './StatusBarBacking';

interface Props extends Omit<MapSurfaceProps, 'layers' | 'padding' | 'interactive' | 'showsUser'> {
  padding?: Partial<MapPadding>;
  /** A picture that can't be moved. */
  still?: boolean;
  /** Asks for a bare satellite view, which is drawn only with premium. */
  fromAbove?: boolean;
  /** For a map that reaches the top of the screen. */
  underStatusBar?: boolean;
  /** Banners to stack above the traffic legend. */
  remarks?: ReactNode;
  /** Fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

const FROM_ABOVE = { satellite: true, traffic: false };
const CONTROL_COLUMN_WIDTH = 68;

/** The app's only map. Its layers come from the layer rule, so no screen can set a map type. */
export const MapCanvas = ({
  padding,
  still,
  fromAbove,
  underStatusBar,
  remarks,
  style,
  ...surface
}: Props): ReactElement => {
  const { Surface } = useDevice().map;
  const layers = useMapLayers(fromAbove ? FROM_ABOVE : undefined);
  const located = useAppSelector(state => state.location.status === 'found');
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const edges = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  return (
    <View style={[styles.frame, style ?? styles.fill]}>
      <Surface
        {...surface}
        layers={layers}
        padding={edges}
        interactive={!still}
        showsUser={located && !still}
      />
      <View style={[styles.remarks, { top: top + space.md, left: left + space.md }]}>
        {remarks}
        <LayerRemarks layers={layers} />
      </View>
      {underStatusBar && <StatusBarBacking />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  remarks: {
    position: 'absolute',
    right: CONTROL_COLUMN_WIDTH,
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
