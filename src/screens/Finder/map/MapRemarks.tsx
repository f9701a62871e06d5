import { METERS_PER_MILE, metersBetween, type Point } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { FLOATING_SHADOW, radius, space, themedStyles, usePalette } from '../../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRadiusMi } from '../../../store/search/filters.slice';
import { searchAround } from '../../../store/search/filters.thunks';
import { selectFoundSales } from '../../../store/search/results.selectors';
import { selectIsPremium } from '../../../store/session/session.slice';
import { SearchRemark } from '../SearchRemark';
import type { SearchProgress } from '../useSaleSearch';
import { useWiderSearch } from '../useWiderSearch';

interface Props {
  search: SearchProgress;
  center: Point;
  region: Point;
}

export const MapRemarks = ({ search, center, region }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = usePalette();
  const dispatch = useAppDispatch();
  const widerSearch = useWiderSearch();
  const premium = useAppSelector(selectIsPremium);
  const nothingFound = useAppSelector(selectFoundSales).length === 0;
  const lookingBeyondSearch =
    metersBetween(center, region) > useAppSelector(selectRadiusMi) * METERS_PER_MILE;
  const loaded = search.status === 'loaded';
  return (
    <>
      {search.status === 'loading' && (
        <View role="status" style={[styles.floating, styles.loading]}>
          <ActivityIndicator aria-hidden color={accent} />
          <AppText variant="detailStrong">{t('finding.searching')}</AppText>
        </View>
      )}
      <SearchRemark search={search} look="floating" style={styles.wide} />
      {loaded && nothingFound && (
        <Banner
          look="floating"
          icon="map-search-outline"
          text={t('finding.empty')}
          action={widerSearch}
          style={styles.wide}
        />
      )}
      {loaded && lookingBeyondSearch && (
        <PillButton
          kind="outline"
          size="compact"
          label={t('finding.searchHere')}
          locked={!premium}
          onPress={() => dispatch(searchAround(region))}
          style={styles.floating}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  wide: { alignSelf: 'stretch' },
  floating: { borderRadius: radius.pill, backgroundColor: colors.page, boxShadow: FLOATING_SHADOW },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
