import {
  MARKER_COLOR_NAMES,
  MAX_ROUTE_STOPS,
  ROUNDING_GRID_METERS,
  type Sale,
} from '@saturhaul/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../../device/DeviceContext';
import { mapColors, swatchOf } from '../../libs/theme';
import { formatKind } from '../../libs/utils/format.utils';
import { useAppSelector } from '../../store/hooks';
import { selectMarkerColor } from '../../store/search/markerColor.selectors';
import { KIND_ICONS } from '../kindIcons';
import { MARKER_SIZE, MarkerDisc } from './MarkerDisc';

interface Props {
  sale: Sale;
  /** Its place in the route, from 1. */
  stopNumber?: number;
  visited?: boolean;
  selected?: boolean;
  /** Keep it stable, or every marker renders again with its parent. */
  onPress?(saleId: string): void;
}

const VISITED_SWATCH = { fill: mapColors.visited, ink: mapColors.lightRing };
/** Reaches the corners of the cell that the exact point lies in. */
const ROUNDING_RADIUS_METERS = ROUNDING_GRID_METERS / Math.SQRT2;
const DRAWN_FIELDS = [
  'id',
  'lat',
  'lng',
  'title',
  'description',
  'kind',
  'source',
  'approximate',
] as const;

const BASE_Z_INDEX = 10;
const SELECTED_Z_INDEX = BASE_Z_INDEX + MAX_ROUTE_STOPS + 1;

/** Where markers overlap, the selected one is on top, followed by the earliest unvisited stop. */
const getZIndex = ({ stopNumber, visited, selected }: Omit<Props, 'sale'>): number => {
  if (selected) {
    return SELECTED_Z_INDEX;
  }
  return stopNumber && !visited ? SELECTED_Z_INDEX - stopNumber : BASE_Z_INDEX;
};

const SaleMarkerView = ({ sale, stopNumber, visited, selected, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { Marker, Circle } = useDevice().map;
  const color = useAppSelector(state => selectMarkerColor(state, sale));
  const hollow = sale.source === 'detected';

  const saleLabel = t('common.marker.sale', {
    title: sale.title,
    kind: formatKind(sale),
    color: t(`common.colors.${MARKER_COLOR_NAMES[color]}`),
  });
  const label = stopNumber
    ? t('common.marker.stop', { number: stopNumber, sale: saleLabel })
    : saleLabel;
  const kindIcon = stopNumber || hollow ? undefined : KIND_ICONS[sale.kind];

  return (
    <>
      {sale.approximate && (
        <Circle
          center={sale}
          radiusMeters={ROUNDING_RADIUS_METERS}
          stroke={mapColors.areaStroke}
          fill={mapColors.areaFill}
        />
      )}
      <Marker
        key={[color, sale.kind, stopNumber, visited, selected].join()}
        point={sale}
        size={MARKER_SIZE}
        label={visited ? t('common.marker.visited', { stop: label }) : label}
        zIndex={getZIndex({ stopNumber, visited, selected })}
        onPress={onPress && (() => onPress(sale.id))}
      >
        <MarkerDisc
          swatch={visited ? VISITED_SWATCH : swatchOf(color)}
          diameter={selected ? MARKER_SIZE : 36}
          hollow={hollow}
          icon={visited ? 'check-bold' : kindIcon}
          text={visited ? undefined : stopNumber?.toString()}
        />
      </Marker>
    </>
  );
};

// A new search brings new objects for sales that look the same.
const looksTheSame = (
  { sale: before, ...otherBefore }: Props,
  { sale: after, ...otherAfter }: Props,
): boolean =>
  DRAWN_FIELDS.every(field => before[field] === after[field]) &&
  shallowEqual(otherBefore, otherAfter);

/** A sale on a map, in the user's color, else its keyword's, else its kind's. */
export const SaleMarker = memo(SaleMarkerView, looksTheSame);
