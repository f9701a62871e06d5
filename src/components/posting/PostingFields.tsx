import { FREE_LIMITS } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostingPhoto, PostingType } from '../../types/posting.types';
import { DaysField } from './DaysField';
import { PhotosField } from './PhotosField';
import { PinField } from './PinField';
import { PostingTextField } from './PostingTextField';

interface Props {
  type: PostingType;
  isUploaded(photo: PostingPhoto): boolean;
}

/** The fields that a sale and an event share. */
export const PostingFields = ({ type, isUploaded }: Props): ReactElement => {
  const { t } = useTranslation();
  const isEvent = type === 'event';
  const keyPrefix = isEvent ? 'events.fields' : 'selling.fields';
  return (
    <>
      <PostingTextField
        name="title"
        label={t(`${keyPrefix}.title`)}
        placeholder={t(`${keyPrefix}.titlePlaceholder`)}
        requiredMessage={t(`${keyPrefix}.titleRequired`)}
        enterKeyHint="done"
      />
      <PostingTextField
        name="address"
        label={t(`${keyPrefix}.address`)}
        placeholder={t(`${keyPrefix}.addressPlaceholder`)}
        requiredMessage={t(`${keyPrefix}.addressRequired`)}
        autoComplete={type === 'listing' ? 'street-address' : 'off'}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PinField isArea={isEvent} />
      <DaysField hint={type === 'listing' ? t('selling.days.hint') : undefined} />
      <PostingTextField
        name="description"
        label={t('selling.form.description')}
        placeholder={t(`${keyPrefix}.descriptionPlaceholder`)}
        multiline
        // On iOS, the form scrolls with the caret only if the input doesn't scroll itself.
        scrollEnabled={false}
      />
      <PhotosField
        hint={t(`${keyPrefix}.photosHint`, { freeCount: FREE_LIMITS.visiblePhotos })}
        supportsStreetView={!isEvent}
        isUploaded={isUploaded}
      />
    </>
  );
};
