import type { LayerChoice, MapLayers } from '@saturhaul/domain';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectLayers } from '../../store/layers/layers.slice';
import { useThemeName } from '../theme';

/** What maps draw right now. */
export const useMapLayers = (wish?: Partial<LayerChoice>): MapLayers => {
  const systemScheme = useThemeName() === 'dark' ? 'night' : 'day';
  return useAppSelector(state => selectLayers(state, systemScheme, wish), shallowEqual);
};
