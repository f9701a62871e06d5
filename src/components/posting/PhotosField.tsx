import { MAX_PHOTOS } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { PickedPhotos } from '../../device/photos';
import { radius, space, themedStyles } from '../../libs/theme';
import type { Posting, PostingPhoto } from '../../types/posting.types';
import { PillButton } from '../PillButton';
import { FieldError, FieldGroup } from './FieldGroup';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';
import { usePostingField } from './usePostingField';

interface Props {
  hint: string;
  supportsStreetView: boolean;
  isUploaded(photo: PostingPhoto): boolean;
}

const PICKERS = [
  { source: 'library', icon: 'image-plus-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;
type PickerSource = (typeof PICKERS)[number]['source'];

export const PhotosField = ({ hint, supportsStreetView, isUploaded }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const { getValues } = useFormContext<Posting>();
  const {
    value: photos,
    onChange,
    error,
    containerRef,
    scrollIntoView,
  } = usePostingField('photos');
  const { value: streetPhotoUri, onChange: setStreetPhotoUri } = usePostingField('streetPhotoUri');
  const [activeSource, setActiveSource] = useState<PickerSource>();
  const [pickerErrors, setPickerErrors] = useState<string[]>([]);
  const [selectedUri, setSelectedUri] = useState<string>();
  const selectedPhoto = photos.find(photo => photo.uri === selectedUri);
  const otherPhotos = photos.filter(photo => photo !== selectedPhoto);

  const addPhotos = ({ uris, unusable: unusableCount }: PickedPhotos): void => {
    const allPhotos = [...getValues('photos'), ...uris.map(uri => ({ uri, isRemote: false }))];
    onChange(allPhotos.slice(0, MAX_PHOTOS));

    const errors: string[] = [];
    const excessCount = allPhotos.length - MAX_PHOTOS;
    if (excessCount > 0) {
      errors.push(t('selling.photos.tooMany', { count: excessCount, max: MAX_PHOTOS }));
    }
    if (unusableCount > 0) {
      errors.push(t('selling.photos.unusable', { count: unusableCount }));
    }
    setPickerErrors(errors);
  };

  const pickPhotos = async (source: PickerSource): Promise<void> => {
    Keyboard.dismiss();
    scrollIntoView();
    setActiveSource(source);
    try {
      addPhotos(await device.photos.pick(source));
    } catch {
      setPickerErrors([t(`selling.photos.unavailable.${source}`)]);
    } finally {
      setActiveSource(undefined);
    }
  };

  const replacePhotos = (newPhotos: PostingPhoto[]): void => {
    setSelectedUri(undefined);
    setPickerErrors([]);
    onChange(newPhotos);
  };

  return (
    <FieldGroup
      ref={containerRef}
      label={t('selling.photos.label', { total: photos.length, max: MAX_PHOTOS })}
      hint={hint}
    >
      <View style={styles.pickers}>
        {PICKERS.map(({ source, icon }) => (
          <PillButton
            key={source}
            kind="text"
            size="compact"
            icon={icon}
            label={t(`selling.photos.${source}`)}
            busy={activeSource === source}
            onPress={() => pickPhotos(source)}
            style={styles.pickerButton}
          />
        ))}
      </View>
      {pickerErrors.map(message => (
        <FieldError key={message} text={message} />
      ))}
      {error?.message !== undefined && <FieldError text={error.message} />}
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={`${index} ${photo.uri}`}
            photo={photo}
            index={index}
            tags={{
              cover: index === 0,
              street: photo.uri === streetPhotoUri,
              failed: error !== undefined && !isUploaded(photo),
            }}
            onPress={() => setSelectedUri(photo.uri)}
          />
        ))}
      </View>
      {selectedPhoto && (
        <PhotoSheet
          uri={selectedPhoto.uri}
          index={photos.indexOf(selectedPhoto)}
          supportsStreetView={supportsStreetView}
          isStreetView={selectedPhoto.uri === streetPhotoUri}
          onStreetViewChange={isStreetView =>
            setStreetPhotoUri(isStreetView ? selectedPhoto.uri : null)
          }
          onMakeCover={() => replacePhotos([selectedPhoto, ...otherPhotos])}
          onRemove={() => replacePhotos(otherPhotos)}
          onClose={() => setSelectedUri(undefined)}
        />
      )}
    </FieldGroup>
  );
};

const useStyles = themedStyles(colors => ({
  pickers: {
    flexDirection: 'row',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  pickerButton: { flex: 1, minHeight: 64 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
}));
