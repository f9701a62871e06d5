import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapLayers } from '../../libs/hooks/useMapLayers';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseTraffic } from '../../store/layers/layers.thunks';
import { selectIsPremium } from '../../store/session/session.slice';
import { IconButton } from '../IconButton';

export const TrafficButton = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { traffic } = useMapLayers();
  return (
    <IconButton
      icon="traffic-light-outline"
      look={traffic ? 'floatingOn' : 'floating'}
      role="switch"
      aria-checked={traffic}
      label={t('layers.traffic')}
      locked={!useAppSelector(selectIsPremium)}
      onPress={() => dispatch(chooseTraffic(!traffic))}
    />
  );
};
