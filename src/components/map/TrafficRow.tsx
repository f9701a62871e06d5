import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapLayers } from '../../libs/hooks/useMapLayers';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseTraffic } from '../../store/layers/layers.thunks';
import { selectIsPremium } from '../../store/session/session.slice';
import { SwitchRow } from '../SwitchRow';

export const TrafficRow = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      icon="traffic-light-outline"
      label={t('layers.traffic')}
      hint={t('layers.trafficHint')}
      locked={!useAppSelector(selectIsPremium)}
      on={useMapLayers().traffic}
      onChange={on => dispatch(chooseTraffic(on))}
    />
  );
};
