import type { KeywordColor, Point } from '@saturhaul/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKER_SIZE, MarkerDisc } from './MarkerDisc';
import { useDevice } from '../../device/DeviceContext';
import { mapColors, swatchOf } from '../../libs/theme';

interface Props extends Point, Partial<KeywordColor> {
  clusterKey: string;
  count: number;
  onPress(clusterKey: string): void;
}

const SWATCH = { fill: mapColors.cluster, ink: mapColors.lightRing };

const ClusterMarkerView = ({
  clusterKey,
  lat,
  lng,
  count,
  keyword,
  color,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  return (
    <Marker
      key={[count, color].join()}
      point={{ lat, lng }}
      size={MARKER_SIZE}
      label={
        keyword
          ? t('finding.clusterWithMatch', { count, keyword })
          : t('finding.cluster', { count })
      }
      zIndex={10}
      onPress={() => onPress(clusterKey)}
    >
      <MarkerDisc
        squared
        swatch={SWATCH}
        diameter={count < 100 ? 36 : MARKER_SIZE}
        text={String(count)}
        dot={color === undefined ? undefined : swatchOf(color).fill}
      />
    </Marker>
  );
};

/** Several sales under one charcoal square, with a dot in the color of a keyword among them. */
export const ClusterMarker = memo(ClusterMarkerView);
