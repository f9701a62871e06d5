import { metersBetween, type Point, type Sale } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { LayerButton } from '../../../components/map/LayerButton';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { MapControls } from '../../../components/map/MapControls';
import type { MapRegion } from '../../../device/map';
import { regionShowing } from '../../../libs/utils/region.utils';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { locate } from '../../../store/location/location.thunks';
import { selectSearchPlace } from '../../../store/search/filters.slice';
import { selectSalesOnMap } from '../../../store/search/results.selectors';
import type { SearchProgress } from '../useSaleSearch';
import { FoundMarkers } from './FoundMarkers';
import { MapRemarks } from './MapRemarks';
import { PreviewCard } from './PreviewCard';
import { neighborhoodOf, useFinderCamera } from './useFinderCamera';
import type { Selection } from './useSelection';

interface Props {
  search: SearchProgress;
  center: Point;
  selection: Selection;
  /** The list lies over the map. */
  covered: boolean;
  region: MapRegion | undefined;
  onRegionSettled(region: MapRegion): void;
  soughtSaleId: string | undefined;
  onSoughtSaleShown(): void;
}

const SAME_ADDRESS_METERS = 12;
const WORTHWHILE_ZOOM = 1.5;
const CLEAR_OF_LIST_BUTTON = 52;
/** The distance from the map's center down to the preview card on a small phone, as a fraction of the map's height. */
const CARD_TOP_OFFSET = 0.05;

export const FinderMap = ({
  search,
  center,
  selection,
  covered,
  region: settled,
  onRegionSettled,
  soughtSaleId,
  onSoughtSaleShown,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const salesOnMap = useAppSelector(selectSalesOnMap);
  const searchPlace = useAppSelector(selectSearchPlace);
  const [initialRegion] = useState(() => neighborhoodOf(center));
  const [cardHeight, setCardHeight] = useState(CLEAR_OF_LIST_BUTTON);
  const region = settled ?? initialRegion;

  const preview = (sale: Sale, alongside: Sale[] = []): void => {
    const atAddress = [...salesOnMap.values()].filter(
      other => metersBetween(sale, other) <= SAME_ADDRESS_METERS,
    );
    selection.select(sale.id, [...new Set([sale, ...alongside, ...atAddress].map(({ id }) => id))]);
    Keyboard.dismiss();
  };

  const { cameraRef, onReady, show } = useFinderCamera({
    center,
    region,
    loaded: search.status !== 'loading',
    sought: soughtSaleId ? salesOnMap.get(soughtSaleId) : undefined,
    onSoughtShown: sale => {
      preview(sale);
      onSoughtSaleShown();
    },
  });

  const openSale = (saleId: string): void => {
    const sale = salesOnMap.get(saleId);
    if (!sale) {
      return;
    }
    preview(sale);
    const isBehindCard = sale.lat < region.lat - region.latSpan * CARD_TOP_OFFSET;
    if (isBehindCard && !selection.sale) {
      cameraRef.current?.centerOn(sale);
    }
  };

  const openCluster = (sales: Sale[]): void => {
    const closer = regionShowing(sales);
    const wouldPart =
      closer.lngSpan * WORTHWHILE_ZOOM < region.lngSpan &&
      sales.some(sale => metersBetween(sale, sales[0]) > SAME_ADDRESS_METERS);
    if (wouldPart) {
      show(closer);
    } else {
      preview(sales[0], sales);
    }
  };

  const recenter = async (): Promise<void> => {
    show(neighborhoodOf(center));
    const position = searchPlace ? null : await dispatch(locate({ prompt: false }));
    if (position && metersBetween(position, center) > SAME_ADDRESS_METERS) {
      show(neighborhoodOf(position));
    }
  };

  return (
    <>
      <MapCanvas
        ref={cameraRef}
        label={t('finding.mapLabel')}
        initialRegion={initialRegion}
        still={covered}
        padding={{ bottom: selection.sale ? cardHeight : CLEAR_OF_LIST_BUTTON }}
        remarks={!covered && <MapRemarks search={search} center={center} region={region} />}
        onReady={onReady}
        onRegionSettled={onRegionSettled}
        onPan={() => Keyboard.dismiss()}
        onPress={() => {
          Keyboard.dismiss();
          selection.select(null);
        }}
      >
        {!covered && (
          <FoundMarkers
            region={region}
            selected={selection.sale}
            onSalePress={openSale}
            onClusterPress={openCluster}
          />
        )}
      </MapCanvas>
      {!covered && (
        <>
          <MapControls>
            <LayerButton />
            <IconButton
              icon="crosshairs-gps"
              look="floating"
              label={t('finding.recenter')}
              onPress={recenter}
            />
          </MapControls>
          {selection.sale && (
            <PreviewCard sale={selection.sale} selection={selection} onHeight={setCardHeight} />
          )}
        </>
      )}
    </>
  );
};
