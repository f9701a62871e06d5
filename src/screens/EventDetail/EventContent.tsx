import { useNavigation } from '@react-navigation/native';
import type { EventPage, Sale, WallPhoto } from '@saturhaul/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/states/EmptyState';
import { TextTabs } from '../../components/TextTabs';
import { space } from '../../libs/theme';
import { EventSummary } from './EventSummary';
import { EventMap } from './EventMap';
import { MemberRow } from './MemberRow';
import { PHOTOS_PER_ROW, PhotoWallRow } from './PhotoWallRow';

type Tab = 'sales' | 'photos';

const splitIntoRows = (photos: WallPhoto[]): WallPhoto[][] =>
  Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
  );

export const EventContent = ({ event }: { event: EventPage }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<Tab>('sales');
  const openSale = useCallback(
    (saleId: string) => navigation.navigate('SaleDetail', { saleId }),
    [navigation],
  );

  return (
    <FlatList<Sale | WallPhoto[]>
      data={tab === 'sales' ? event.sales : splitIntoRows(event.photoWall)}
      renderItem={({ item }) =>
        Array.isArray(item) ? (
          <PhotoWallRow event={event} photos={item} onOpenSale={openSale} />
        ) : (
          <MemberRow event={event} sale={item} />
        )
      }
      windowSize={7}
      ListHeaderComponent={
        <>
          <EventMap
            key={[event.lat, event.lng, event.areaPolygon].join()}
            event={event}
            onOpenSale={openSale}
          />
          <EventSummary event={event} />
          <TextTabs<Tab>
            tabs={[
              { key: 'sales', label: t('events.sales.tab', { total: event.sales.length }) },
              { key: 'photos', label: t('events.photos.tab', { total: event.photoWall.length }) },
            ]}
            selected={tab}
            onSelect={setTab}
          />
          {event.truncated && (
            <AppText variant="detail" tone="muted" style={styles.truncationNote}>
              {t('events.truncated', { total: event.sales.length })}
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={tab === 'sales' ? 'home-group' : 'image-multiple-outline'}
          title={t(`events.${tab}.empty`)}
          hint={t(`events.${tab}.emptyHint`)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ truncationNote: { margin: space.lg } });
