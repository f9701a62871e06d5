import { useNavigation } from '@react-navigation/native';
import type { SharedRoute as SharedRouteData } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MapCanvas } from '../../components/map/MapCanvas';
import { RouteLine } from '../../components/map/RouteLine';
import { SaleMarker } from '../../components/map/SaleMarker';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { radius, space } from '../../libs/theme';
import { formatDate } from '../../libs/utils/format.utils';
import { regionShowing } from '../../libs/utils/region.utils';
import { formatRouteSummary } from '../../libs/utils/sharing.utils';
import { toFailure } from '../../services/failure.service';
import { useSharedRouteQuery } from '../../services/sharing.service';
import type { ScreenProps } from '../../types/navigation.types';
import { CopyRouteFooter } from './CopyRouteFooter';
import { SharedStopRow } from './SharedStopRow';

/** Keeps the southmost marker clear of the map's logo. */
const LAT_SPAN_FACTOR = 1.25;

const UNAVAILABLE_ICONS = {
  notFound: 'link-variant-off',
  empty: 'map-marker-off-outline',
} as const;

const UnavailableState = ({ reason }: { reason: keyof typeof UNAVAILABLE_ICONS }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={UNAVAILABLE_ICONS[reason]}
      title={t(`sharing.screen.${reason}.title`)}
      hint={t(`sharing.screen.${reason}.hint`)}
    >
      <PillButton
        label={t('sharing.screen.find')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
      />
    </EmptyState>
  );
};

const RouteOverview = ({ date, stops }: SharedRouteData): ReactElement => {
  const { t } = useTranslation();
  const region = regionShowing(stops);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <AppText variant="headline" role="heading">
          {formatDate(date)}
        </AppText>
        <AppText tone="muted">{formatRouteSummary(stops)}</AppText>
      </View>
      <MapCanvas
        // `initialRegion` is read once, so a changed set of stops remounts the map.
        key={stops.map(sale => sale.id).join()}
        still
        label={t('sharing.screen.map')}
        initialRegion={{ ...region, latSpan: region.latSpan * LAT_SPAN_FACTOR }}
        style={styles.map}
      >
        <RouteLine points={stops} />
        {stops.map((sale, index) => (
          <SaleMarker key={sale.id} sale={sale} stopNumber={index + 1} />
        ))}
      </MapCanvas>
      <View>
        {stops.map((sale, index) => (
          <SharedStopRow key={sale.id} sale={sale} stopNumber={index + 1} date={date} />
        ))}
      </View>
    </ScrollView>
  );
};

export const SharedRoute = ({ route: { params } }: ScreenProps<'SharedRoute'>): ReactElement => {
  const { t } = useTranslation();
  const query = useSharedRouteQuery(params.token);
  const sharedRoute = query.currentData;
  const title = t('sharing.screen.title');

  if (query.error && toFailure(query.error).code === 'not_found') {
    return (
      <Screen title={title}>
        <UnavailableState reason="notFound" />
      </Screen>
    );
  }
  if (sharedRoute?.stops.length === 0) {
    return (
      <Screen title={title}>
        <UnavailableState reason="empty" />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={sharedRoute && <CopyRouteFooter {...sharedRoute} />}>
      <QueryView query={query}>{data => <RouteOverview {...data} />}</QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
  map: { height: 220, borderRadius: radius.card },
});
