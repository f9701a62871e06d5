import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '../../components/PillButton';
import type { MapRegion } from '../../device/map';
import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import { FLOATING_SHADOW, space, themedStyles } from '../../libs/theme';
import type { TabProps } from '../../types/navigation.types';
import { FilterBar } from './filters/FilterBar';
import { FinderMap } from './map/FinderMap';
import { useSelection } from './map/useSelection';
import { NoOrigin } from '../../components/states/NoOrigin';
import { SaleList } from './SaleList';
import { useSaleSearch } from './useSaleSearch';

/** The Map tab. The list lies over the map, so that the map keeps its camera and card. */
export const Finder = ({ navigation, route }: TabProps<'Map'>): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const search = useSaleSearch();
  const selection = useSelection();
  const [listing, setListing] = useState(false);
  const [region, setRegion] = useState<MapRegion>();
  const soughtSaleId = route.params?.saleId;
  const isFocused = useIsFocused();

  useAndroidBack(isFocused && listing, () => setListing(false));
  useAndroidBack(isFocused && !listing && selection.sale !== undefined, () =>
    selection.select(null),
  );

  useEffect(() => {
    if (soughtSaleId) {
      setListing(false);
    }
  }, [soughtSaleId]);

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <FilterBar mapCenter={region} />
      {search.center ? (
        <View style={styles.body}>
          {/* Not collapsable: view flattening would re-parent the map on each toggle. */}
          <View aria-hidden={listing} collapsable={false} style={styles.page}>
            <FinderMap
              search={search}
              center={search.center}
              selection={selection}
              covered={listing}
              region={region}
              onRegionSettled={setRegion}
              soughtSaleId={soughtSaleId}
              onSoughtSaleShown={() => navigation.setParams({ saleId: undefined })}
            />
          </View>
          {listing && (
            <View style={[StyleSheet.absoluteFill, styles.page]}>
              <SaleList search={search} />
            </View>
          )}
          {(listing || !selection.sale) && (
            <PillButton
              icon={listing ? 'map-outline' : 'format-list-bulleted'}
              label={t(listing ? 'finding.map' : 'finding.list')}
              size="compact"
              onPress={() => setListing(!listing)}
              style={styles.toggle}
            />
          )}
        </View>
      ) : (
        <NoOrigin />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, overflow: 'hidden' },
  toggle: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    borderWidth: 1,
    borderColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
}));
