import { type EventPage, thumbnailOf, type WallPhoto } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/Photo';
import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { Tappable } from '../../components/Tappable';
import { UncroppedPhoto } from '../../components/UncroppedPhoto';

export const PHOTOS_PER_ROW = 3;

interface Props {
  event: EventPage;
  photos: WallPhoto[];
  onOpenSale(saleId: string): void;
}

/** A row of thumbnails. Pressing one opens the full photo, with a link to its sale. */
export const PhotoWallRow = ({ event, photos, onOpenSale }: Props): ReactElement => {
  const { t } = useTranslation();
  const [selectedPhoto, setSelectedPhoto] = useState<WallPhoto>();
  const getTitle = ({ saleId }: WallPhoto): string =>
    event.sales.find(({ id }) => id === saleId)?.title ?? event.name;
  const getLabel = (photo: WallPhoto): string => t('events.photoOf', { title: getTitle(photo) });
  const selectedSaleId = selectedPhoto?.saleId;

  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Tappable
          key={index}
          label={getLabel(photo)}
          onPress={() => setSelectedPhoto(photo)}
          style={styles.cell}
        >
          <Photo url={thumbnailOf(photo.url)} style={styles.photo} />
        </Tappable>
      ))}
      {selectedPhoto && (
        <Sheet title={getTitle(selectedPhoto)} onClose={() => setSelectedPhoto(undefined)}>
          <UncroppedPhoto url={selectedPhoto.url} label={getLabel(selectedPhoto)} />
          {selectedSaleId ? (
            <PillButton
              label={t('events.seeSale')}
              onPress={() => {
                setSelectedPhoto(undefined);
                onOpenSale(selectedSaleId);
              }}
            />
          ) : null}
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { width: `${100 / PHOTOS_PER_ROW}%`, padding: 1 },
  photo: { aspectRatio: 1 },
});
