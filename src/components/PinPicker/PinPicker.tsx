import { kindColor, type Place, type Point, type SaleKind } from '@saturhaul/domain';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { MapCamera, MapRegion } from '../../device/map';
import { useRoundedCenter } from '../../libs/hooks/useRoundedCenter';
import { radius, space, swatchOf } from '../../libs/theme';
import { canAutoPin, getPinSuggestion } from '../../libs/utils/pin.utils';
import { regionAround } from '../../libs/utils/region.utils';
import { useAppDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { IconButton } from '../IconButton';
import { KIND_ICONS } from '../kindIcons';
import { LayerButton } from '../map/LayerButton';
import { MapCanvas } from '../map/MapCanvas';
import { MapControls } from '../map/MapControls';
import { MARKER_SIZE, MarkerDisc } from '../map/MarkerDisc';
import { PinStatusBanner } from './PinStatusBanner';
import { useAddressLookup } from './useAddressLookup';

interface Props {
  address: string;
  pin: Point | null;
  /** A pin that was placed for an earlier value of `address`. */
  previousPin?: Point | null;
  kind: SaleKind;
  /** True if the pin marks the center of an area, which needs no house-level precision. */
  isArea?: boolean;
  /** True if validation failed because `pin` is null. */
  hasError: boolean;
  onChange(pin: Point): void;
}

const VIEW_RADIUS_METERS: Record<Place['precision'], number> = {
  house: 120,
  earlierSale: 120,
  street: 300,
  postcode: 1500,
  town: 3000,
};
const HOUSE_ACCURACY_METERS = 50;
const UNITED_STATES: MapRegion = { lat: 39, lng: -97, latSpan: 26, lngSpan: 58 };

/** Geocodes `address` onto a map. The user can drag the pin, tap the map or use their position. */
export const PinPicker = ({
  address,
  pin,
  previousPin = null,
  kind,
  isArea = false,
  hasError,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { map, location } = useDevice();
  const center = useRoundedCenter();
  const pinViewRadius = isArea ? VIEW_RADIUS_METERS.postcode : VIEW_RADIUS_METERS.house;
  const [initialRegion] = useState(() => {
    if (pin) {
      return regionAround(pin, pinViewRadius);
    }
    return center ? regionAround(center, VIEW_RADIUS_METERS.postcode) : UNITED_STATES;
  });
  const cameraRef = useRef<MapCamera>(null);
  const regionRef = useRef(initialRegion);
  const [geocodedPlace, setGeocodedPlace] = useState<Place>();
  // No lookup runs while there is a pin, so a late response can't move a manually placed one.
  const lookup = useAddressLookup(pin ? '' : address);
  const suggestion = getPinSuggestion(previousPin, lookup.place);

  const showRegion = (region: MapRegion): void => {
    regionRef.current = region;
    cameraRef.current?.show(region);
  };

  const placePin = ({ lat, lng }: Point): void => {
    Keyboard.dismiss();
    setGeocodedPlace(undefined);
    onChange({ lat, lng });
    // A tap at a low zoom level is imprecise, so zoom in for the user to adjust the pin.
    const zoomedRegion = regionAround({ lat, lng }, 2 * pinViewRadius);
    if (regionRef.current.latSpan > 2 * zoomedRegion.latSpan) {
      showRegion(zoomedRegion);
    }
  };

  const pinCurrentPosition = async (): Promise<void> => {
    const fix = await location
      .requestPermission()
      .then(isGranted => (isGranted ? location.current() : null))
      .catch(() => null);
    if (fix) {
      showRegion(regionAround(fix, Math.max(pinViewRadius, fix.accuracyMeters)));
    }
    if (fix && (isArea || fix.accuracyMeters <= HOUSE_ACCURACY_METERS)) {
      placePin(fix);
    } else {
      dispatch(showNotice(t('selling.pin.noPosition')));
    }
  };

  const handlePlaceFound = useEffectEvent((place: Place) => {
    const placeViewRadius = Math.max(pinViewRadius, VIEW_RADIUS_METERS[place.precision]);
    const placeRegion = regionAround(place, placeViewRadius);
    if (canAutoPin(place, isArea)) {
      showRegion(placeRegion);
      setGeocodedPlace(place);
      onChange({ lat: place.lat, lng: place.lng });
    } else {
      showRegion(suggestion ? regionAround(suggestion.point, pinViewRadius) : placeRegion);
    }
  });
  useEffect(() => {
    if (lookup.place) {
      handlePlaceFound(lookup.place);
    }
  }, [lookup.place]);

  const markerPoint = pin ?? suggestion?.point;
  return (
    <View style={styles.container}>
      <PinStatusBanner
        hasPin={pin !== null}
        placeLabel={geocodedPlace?.label}
        lookup={lookup}
        suggestion={suggestion}
        hasError={hasError}
        onConfirmSuggestion={placePin}
      />
      <View style={styles.map}>
        <MapCanvas
          ref={cameraRef}
          label={t('selling.pin.map')}
          initialRegion={initialRegion}
          onReady={() => showRegion(regionRef.current)}
          onRegionSettled={region => {
            regionRef.current = region;
          }}
          onPress={placePin}
        >
          {markerPoint && (
            <map.Marker
              key={pin ? kind : 'suggested'}
              point={markerPoint}
              size={MARKER_SIZE}
              label={t(pin ? 'selling.pin.marker' : 'selling.pin.suggested.marker')}
              onDragEnd={placePin}
            >
              <MarkerDisc
                swatch={swatchOf(kindColor(kind))}
                diameter={40}
                hollow={!pin}
                icon={pin ? KIND_ICONS[kind] : 'help'}
              />
            </map.Marker>
          )}
        </MapCanvas>
        <MapControls>
          <LayerButton />
          <IconButton
            icon="crosshairs-gps"
            look="floating"
            label={t('selling.pin.usePosition')}
            onPress={pinCurrentPosition}
          />
        </MapControls>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: space.sm },
  map: { flexGrow: 1, minHeight: 240, overflow: 'hidden', borderRadius: radius.card },
});
