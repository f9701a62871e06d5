import { useNavigation } from '@react-navigation/native';
import type { Point } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AddSaleRows } from '../../../components/AddSaleRows';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { Sheet } from '../../../components/Sheet/Sheet';
import { space, themedStyles } from '../../../libs/theme';
import { formatDay } from '../../../libs/utils/format.utils';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  filtersChanged,
  selectBrowsedDate,
  selectRadiusMi,
  selectSearchPlace,
  selectToday,
} from '../../../store/search/filters.slice';
import { selectHiddenCount } from '../../../store/search/results.selectors';
import type { RootState } from '../../../types/store.types';
import { DaySheet } from './DaySheet';
import { KeywordBox } from './KeywordBox';
import { PlaceSheet } from './PlaceSheet';
import { RadiusSheet } from './RadiusSheet';

const selectPlaceLabel = (state: RootState): string | undefined =>
  (selectSearchPlace(state) ?? (state.location.position ? null : state.location.postalPlace))
    ?.label;

export const FilterBar = ({ mapCenter }: { mapCenter: Point | undefined }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'day' | 'place' | 'radius' | 'add'>();
  const close = (): void => setSheet(undefined);

  const day = formatDay(useAppSelector(selectBrowsedDate), useAppSelector(selectToday));
  const place = useAppSelector(selectPlaceLabel) ?? t('finding.filters.nearMe');
  const radius = t('common.miles', { miles: useAppSelector(selectRadiusMi) });
  const hiddenCount = useAppSelector(selectHiddenCount);
  const showHidden = useAppSelector(state => state.filters.showHidden);

  return (
    <View style={styles.bar}>
      <View style={styles.top}>
        <Logo size={32} />
        <KeywordBox />
        <IconButton
          icon="plus"
          look="filled"
          label={t('finding.add')}
          onPress={() => setSheet('add')}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="calendar-blank-outline"
          label={day}
          spokenLabel={t('finding.filters.dayIs', { day })}
          onPress={() => setSheet('day')}
        />
        <Chip
          icon="map-marker-outline"
          label={place}
          spokenLabel={t('finding.filters.placeIs', { place })}
          onPress={() => setSheet('place')}
        />
        <Chip
          icon="radius-outline"
          label={radius}
          spokenLabel={t('finding.filters.radiusIs', { radius })}
          onPress={() => setSheet('radius')}
        />
        <Chip
          icon="palette-outline"
          label={t('finding.keywords.title')}
          onPress={() => navigation.navigate('Keywords')}
        />
        {hiddenCount > 0 && (
          <Chip
            icon={showHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(showHidden ? 'finding.filters.leaveOutHidden' : 'finding.filters.showHidden', {
              count: hiddenCount,
            })}
            onPress={() => dispatch(filtersChanged({ showHidden: !showHidden }))}
          />
        )}
      </ScrollView>
      {sheet === 'day' && <DaySheet onClose={close} />}
      {sheet === 'place' && <PlaceSheet mapCenter={mapCenter} onClose={close} />}
      {sheet === 'radius' && <RadiusSheet onClose={close} />}
      {sheet === 'add' && (
        <Sheet title={t('finding.addTitle')} onClose={close}>
          <AddSaleRows onChosen={close} />
        </Sheet>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 6,
  },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
