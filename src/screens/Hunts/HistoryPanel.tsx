import { useNavigation } from '@react-navigation/native';
import type { HistoryEntry, HistoryList, Sale } from '@saturhaul/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { SaleRow } from '../../components/SaleRow';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { space } from '../../libs/theme';
import { useHistoryInfiniteQuery } from '../../services/hunts.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMarks, setHidden } from '../../store/plan';
import { selectToday } from '../../store/search/filters.slice';
import { formatPastDate } from './hunts.utils';

const EMPTY_ICONS: Record<HistoryList, IconName> = {
  viewed: 'eye-outline',
  visited: 'check-circle-outline',
  hidden: 'eye-off-outline',
};

/** Groups `entries`, which are sorted by time, by their date in the device's time zone. */
const groupByDate = (entries: HistoryEntry[]): { key: string; data: Sale[] }[] => {
  const salesByDate = new Map<string, Map<string, Sale>>();
  for (const { at, sale } of entries) {
    const date = lightFormat(at, 'yyyy-MM-dd');
    // Keyed by id, because pages overlap when another device adds an entry between two requests.
    const salesById = salesByDate.get(date) ?? new Map<string, Sale>();
    salesByDate.set(date, salesById.set(sale.id, sale));
  }
  return [...salesByDate].map(([date, salesById]) => ({
    key: date,
    data: [...salesById.values()],
  }));
};

const UnhideButton = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <PillButton
      kind="text"
      size="compact"
      label={t('hunts.history.unhide')}
      spokenLabel={t('hunts.history.unhideSale', { title: sale.title })}
      onPress={() => dispatch(setHidden(sale.id, false))}
    />
  );
};

const EmptyHistory = ({ list }: { list: HistoryList }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={EMPTY_ICONS[list]}
      title={t(`hunts.history.${list}.title`)}
      hint={t(`hunts.history.${list}.hint`)}
    >
      <PillButton
        label={t('hunts.history.find')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
      />
    </EmptyState>
  );
};

export const HistoryPanel = ({ list }: { list: HistoryList }): ReactElement => {
  const { t } = useTranslation();
  const query = useHistoryInfiniteQuery(list);
  const today = useAppSelector(selectToday);
  const marks = useAppSelector(selectMarks);
  // Local marks take precedence, so that Unhide removes its row at once, also offline.
  const isListed = ({ sale }: HistoryEntry): boolean =>
    list !== 'hidden' || marks[sale.id]?.hidden !== false;

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <SectionList
          sections={groupByDate(pages.flatMap(page => page.entries).filter(isListed))}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <AppText variant="title" role="heading" style={styles.sectionHeader}>
              {formatPastDate(section.key, today)}
            </AppText>
          )}
          renderItem={({ item }) => (
            <SaleRow
              sale={item}
              end={list === 'hidden' ? <UnhideButton sale={item} /> : undefined}
            />
          )}
          ListEmptyComponent={<EmptyHistory list={list} />}
          ListFooterComponent={
            query.hasNextPage ? (
              <PillButton
                kind="outline"
                label={t(query.isFetchNextPageError ? 'common.retry' : 'hunts.history.more')}
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
                style={styles.nextPageButton}
              />
            ) : null
          }
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.xl },
  sectionHeader: { paddingTop: space.lg },
  nextPageButton: { marginTop: space.md },
});
