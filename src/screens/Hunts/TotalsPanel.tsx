import { useNavigation } from '@react-navigation/native';
import type { Hunt } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Figures } from '../../components/Figures';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { space } from '../../libs/theme';
import { formatMiles } from '../../libs/utils/format.utils';
import { useHuntsQuery } from '../../services/hunts.service';
import { useAppSelector } from '../../store/hooks';
import { selectCachedHunts, selectHunts } from '../../store/hunts/hunts.selectors';
import { selectToday } from '../../store/search/filters.slice';
import { selectUserId } from '../../store/session/session.slice';
import { HeatmapSection } from './HeatmapSection';
import { formatDuration, formatPastDate } from './hunts.utils';

const GrandTotals = ({ hunts }: { hunts: Hunt[] }): ReactElement => {
  const { t } = useTranslation();
  const sumField = (field: 'visited' | 'km' | 'minutes'): number =>
    hunts.reduce((sum, hunt) => sum + hunt[field], 0);
  return (
    <Figures
      figures={[
        { value: String(sumField('visited')), caption: t('hunts.figures.visited') },
        { value: formatMiles(sumField('km') * 1000), caption: t('hunts.figures.distance') },
        { value: formatDuration(sumField('minutes')), caption: t('hunts.figures.time') },
      ]}
    />
  );
};

const HuntRow = ({ date, visited, km, minutes }: Hunt): ReactElement => {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  return (
    <View accessible role="group">
      <Row
        label={formatPastDate(date, today)}
        hint={t('hunts.summary', {
          distance: formatMiles(km * 1000),
          time: formatDuration(minutes),
        })}
        end={<AppText variant="title">{t('hunts.sales', { count: visited })}</AppText>}
      />
    </View>
  );
};

const NoHuntsState = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="map-marker-path" title={t('hunts.empty.title')} hint={t('hunts.empty.hint')}>
      <PillButton
        label={t('hunts.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Route' }, { pop: true })}
      />
    </EmptyState>
  );
};

const HuntList = ({ hunts, stale }: { hunts: Hunt[]; stale: boolean }): ReactElement => {
  const { t } = useTranslation();
  return (
    <FlatList
      data={hunts}
      keyExtractor={hunt => hunt.date}
      renderItem={({ item }) => <HuntRow {...item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {stale && <Banner icon="cloud-off-outline" text={t('hunts.stale')} />}
          <GrandTotals hunts={hunts} />
          <HeatmapSection />
          <AppText variant="section" role="heading">
            {t('hunts.byDate')}
          </AppText>
        </View>
      }
    />
  );
};

export const TotalsPanel = (): ReactElement => {
  const query = useHuntsQuery({ userId: useAppSelector(selectUserId) });
  const hunts = useAppSelector(selectHunts);
  const isCached = useAppSelector(selectCachedHunts) !== null;
  // Without a cached response, local totals are incomplete and are shown only if the request fails.
  const hasData = isCached || (query.isError && hunts.length > 0);
  return (
    <QueryView query={{ ...query, currentData: hasData ? hunts : undefined }}>
      {() =>
        hunts.length > 0 ? <HuntList hunts={hunts} stale={query.isError} /> : <NoHuntsState />
      }
    </QueryView>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xl },
  header: { gap: space.xl },
});
