import { dayOn, metersBetween, type Point, type Sale } from '@saturhaul/domain';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { AdCard } from '../../components/AdCard';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { PillButton } from '../../components/PillButton';
import { SaleRow } from '../../components/SaleRow';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingState } from '../../components/states/LoadingState';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { space } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectBrowsedDate, selectSearchCenter } from '../../store/search/filters.slice';
import { selectFoundSales } from '../../store/search/results.selectors';
import { SearchRemark } from './SearchRemark';
import type { SearchProgress } from './useSaleSearch';
import { useWiderSearch } from './useWiderSearch';

const ORDERS = ['distance', 'start'] as const;
type Order = (typeof ORDERS)[number];

const FIRST_AD_AFTER = 4;
const SALES_BETWEEN_ADS = 12;
const CLEAR_OF_MAP_BUTTON = 68;

const sortSales = (sales: Sale[], order: Order, center: Point | null, date: string): Sale[] =>
  sales
    .map(sale => ({
      sale,
      meters: metersBetween(center ?? sale, sale),
      start:
        order === 'start' ? Number((dayOn(sale, date) ?? sale.days[0]).start.replace(':', '')) : 0,
    }))
    .sort((one, other) => one.start - other.start || one.meters - other.meters)
    .map(({ sale }) => sale);

const renderSale: ListRenderItem<Sale> = ({ item, index }) => (
  <>
    <SaleRow sale={item} />
    {(index + 1) % SALES_BETWEEN_ADS === FIRST_AD_AFTER && <AdCard />}
  </>
);

export const SaleList = ({ search }: { search: SearchProgress }): ReactElement => {
  const { t } = useTranslation();
  const found = useAppSelector(selectFoundSales);
  const center = useAppSelector(selectSearchCenter);
  const date = useAppSelector(selectBrowsedDate);
  const widerSearch = useWiderSearch();
  const refresh = useAttempt();
  const [order, setOrder] = useState<Order>('distance');
  const sales = useMemo(() => sortSales(found, order, center, date), [found, order, center, date]);
  const listRef = useRef<FlatList<Sale>>(null);

  const changeOrder = (nextOrder: Order): void => {
    setOrder(nextOrder);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const emptyStates = {
    loading: <LoadingState caption={t('finding.searching')} />,
    loaded: (
      <EmptyState icon="map-search-outline" title={t('finding.empty')}>
        {widerSearch && <PillButton {...widerSearch} />}
      </EmptyState>
    ),
    offline: (
      <EmptyState
        icon="cloud-off-outline"
        title={t('finding.noneSaved')}
        hint={t('common.failure.offline')}
      />
    ),
    failed: null,
  };

  return (
    <>
      <View style={styles.header}>
        <AppText variant="title" role="heading" aria-live="polite" style={styles.count}>
          {search.status === 'loading'
            ? t('finding.searching')
            : t('finding.count', { count: sales.length })}
        </AppText>
        {ORDERS.map(key => (
          <Chip
            key={key}
            label={t(`finding.sort.${key}`)}
            selected={key === order}
            onPress={() => changeOrder(key)}
          />
        ))}
      </View>
      <SearchRemark search={search} style={styles.remark} />
      <FlatList
        ref={listRef}
        data={sales}
        renderItem={renderSale}
        initialNumToRender={7}
        windowSize={5}
        refreshing={refresh.busy}
        onRefresh={() => refresh.attempt(search.retry)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyStates[search.status]}
        contentContainerStyle={styles.list}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  count: { flex: 1 },
  remark: { marginHorizontal: space.lg, marginBottom: space.xs },
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: CLEAR_OF_MAP_BUTTON },
});
