import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { PillButton } from '../PillButton';
import { LoadingState } from './LoadingState';
import { space } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { postalPlaceChosen } from '../../store/location/location.slice';
import { searchNearMe } from '../../store/search/filters.thunks';
import { PlaceForm } from '../PlaceForm';

/** Stands in for the map until there is somewhere to center it. */
export const NoOrigin = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.location.status);
  if (status !== 'denied' && status !== 'noFix') {
    return <LoadingState caption={t('finding.locating')} />;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    >
      <AppText variant="headline" role="heading">
        {t('finding.place.title')}
      </AppText>
      <AppText tone="muted">{t(`finding.place.${status}`)}</AppText>
      <PlaceForm
        label={t('finding.place.postalCode')}
        onPlace={place => dispatch(postalPlaceChosen(place))}
      />
      <PillButton
        kind="outline"
        icon="crosshairs-gps"
        label={t('finding.place.useLocation')}
        onPress={() => dispatch(searchNearMe())}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.xl } });
