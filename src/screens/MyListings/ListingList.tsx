import { useNavigation } from '@react-navigation/native';
import { foldText, type OwnSale } from '@saturhaul/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/states/EmptyState';
import { TextField } from '../../components/TextField';
import { space } from '../../libs/theme';
import { type ListingAction, ListingCard } from './ListingCard';

interface Props {
  sales: OwnSale[];
  onAction(action: ListingAction, sale: OwnSale): void;
}

const STATUS_ORDER = ['live', 'draft', 'ended'];
const MIN_SALES_FOR_SEARCH = 10;

export const ListingList = ({ sales, onAction }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const entries = useMemo(
    () =>
      STATUS_ORDER.flatMap(status => sales.filter(sale => sale.status === status)).map(sale => ({
        sale,
        text: foldText(`${sale.title}\n${sale.address}`),
      })),
    [sales],
  );
  const normalizedSearch = foldText(searchText.trim());
  const draftCount = sales.filter(({ status }) => status === 'draft').length;

  return (
    <FlatList
      data={entries.filter(({ text }) => text.includes(normalizedSearch))}
      keyExtractor={({ sale }) => sale.id}
      renderItem={({ item }) => <ListingCard sale={item.sale} onAction={onAction} />}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {draftCount > 0 && (
            <Banner
              icon="map-marker-question-outline"
              title={t('selling.listings.drafts', { count: draftCount })}
              text={t('selling.listings.draftsHint')}
              action={{
                label: t('selling.listings.placePins'),
                onPress: () => navigation.navigate('NeedsPin'),
              }}
              style={styles.headerItem}
            />
          )}
          {(sales.length >= MIN_SALES_FOR_SEARCH || searchText !== '') && (
            <View style={styles.headerItem}>
              <TextField
                label={t('selling.listings.search', { count: sales.length })}
                placeholder={t('selling.listings.searchHint')}
                value={searchText}
                onChangeText={setSearchText}
                autoCorrect={false}
                enterKeyHint="search"
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('selling.listings.noMatch')}
          hint={t('selling.listings.noMatchHint')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, paddingTop: space.xs },
  headerItem: { marginTop: space.md },
});
