import type { MapLayers } from '@saturhaul/domain';
import { Platform } from 'react-native';
import type { MapViewProps } from 'react-native-maps';
import { GOOGLE_STYLES } from './googleStyles';

type LayerProps = Required<
  Pick<MapViewProps, 'mapType' | 'customMapStyle' | 'userInterfaceStyle' | 'showsTraffic'>
>;

/** Always all four: one that is left out keeps its last value, or follows the system. */
export const layerProps = ({ base, scheme, traffic }: MapLayers): LayerProps => ({
  // `satellite` has no street names, and Apple draws no traffic on it.
  mapType: base === 'satellite' ? 'hybrid' : 'standard',
  customMapStyle: GOOGLE_STYLES[base],
  // Apple ignores the style and needs this. Android reads it only once, so there it stays light.
  userInterfaceStyle: Platform.OS === 'ios' && scheme === 'night' ? 'dark' : 'light',
  showsTraffic: traffic,
});
