import type { Point } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinSuggestion } from '../../libs/utils/pin.utils';
import { Banner, type BannerProps } from '../Banner';
import type { AddressLookup } from './useAddressLookup';

interface Props {
  hasPin: boolean;
  /** The geocoder's label, while the pin is at the geocoded point. */
  placeLabel: string | undefined;
  lookup: AddressLookup;
  suggestion: PinSuggestion | null;
  hasError: boolean;
  onConfirmSuggestion(point: Point): void;
}

/** Shows the result of geocoding, and the user's next step. */
export const PinStatusBanner = ({
  hasPin,
  placeLabel,
  lookup: { status, place },
  suggestion,
  hasError,
  onConfirmSuggestion,
}: Props): ReactElement => {
  const { t } = useTranslation();
  if (hasPin) {
    return (
      <Banner
        icon="map-marker-check-outline"
        title={placeLabel ? t('selling.pin.found', { place: placeLabel }) : t('selling.pin.set')}
        text={t('selling.pin.adjust')}
      />
    );
  }

  const getContent = (): Pick<BannerProps, 'title' | 'text' | 'action'> => {
    if (suggestion && status !== 'idle' && status !== 'loading') {
      return {
        title: t('selling.pin.suggested.title'),
        text: t(`selling.pin.suggested.${suggestion.source}`),
        action: {
          label: t('selling.pin.suggested.confirm'),
          onPress: () => onConfirmSuggestion(suggestion.point),
        },
      };
    }
    if (status !== 'found') {
      return { title: t(`selling.pin.${status}.title`), text: t(`selling.pin.${status}.text`) };
    }
    return {
      title: t('selling.pin.notFound.title'),
      text: t('selling.pin.coarse', { place: place.label }),
    };
  };

  const { title, text, action } = getContent();
  return (
    <Banner
      icon="map-marker-question-outline"
      look={hasError ? 'error' : 'note'}
      title={hasError ? t('selling.pin.required') : title}
      text={text}
      action={action}
    />
  );
};
