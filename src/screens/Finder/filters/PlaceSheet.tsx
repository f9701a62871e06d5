import type { Point } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAppSelector } from '../../../store/hooks';
import { searchAround, searchAt, searchNearMe } from '../../../store/search/filters.thunks';
import { selectIsPremium } from '../../../store/session/session.slice';
import { PlaceForm } from '../../../components/PlaceForm';
import { useFilterChoice } from './useFilterChoice';

interface Props {
  mapCenter: Point | undefined;
  onClose(): void;
}

export const PlaceSheet = ({ mapCenter, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const choose = useFilterChoice(onClose);
  const premium = useAppSelector(selectIsPremium);
  const located = useAppSelector(state => state.location.status === 'found');
  return (
    <Sheet title={t('finding.filters.place')} onClose={onClose}>
      <View>
        <Row
          icon="crosshairs-gps"
          label={t('finding.place.useLocation')}
          onPress={() => choose(searchNearMe())}
        />
        {mapCenter && (
          <Row
            icon="map-search-outline"
            label={t('finding.filters.mapCenter')}
            locked={!premium}
            onPress={() => choose(searchAround(mapCenter))}
          />
        )}
      </View>
      <PlaceForm
        label={t('finding.place.postalCodeOrTown')}
        locked={located && !premium}
        onPlace={place => choose(searchAt(place))}
      />
    </Sheet>
  );
};
