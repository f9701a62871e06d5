import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { IconName } from '../../components/Icon';
import { TrafficRow } from '../../components/map/TrafficRow';
import { Section } from '../../components/Section';
import { useMapLayers } from '../../libs/hooks/useMapLayers';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { MapStyle } from '../../store/layers/layers.slice';
import { chooseStyle } from '../../store/layers/layers.thunks';
import { selectIsPremium } from '../../store/session/session.slice';

const STYLES: [MapStyle, IconName][] = [
  ['automatic', 'theme-light-dark'],
  ['day', 'white-balance-sunny'],
  ['night', 'weather-night'],
  ['satellite', 'satellite-variant'],
];

export const MapStyleSection = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);
  const scheme = useAppSelector(state => state.layers.choice.scheme);
  const shown = useMapLayers().base === 'satellite' ? 'satellite' : scheme;
  return (
    <Section title={t('layers.defaultStyle')}>
      <View role="radiogroup" aria-label={t('layers.defaultStyle')}>
        {STYLES.map(([style, icon]) => (
          <ChoiceRow
            key={style}
            icon={icon}
            label={t(`layers.${style}`)}
            hint={style === 'automatic' ? t('layers.automaticHint') : undefined}
            locked={style === 'satellite' && !premium}
            selected={style === shown}
            onPress={() => dispatch(chooseStyle(style))}
          />
        ))}
      </View>
      <TrafficRow />
    </Section>
  );
};
