import { newSaleSchema, type NewSale, type OwnSale } from '@saturhaul/domain';
import { parseAddress } from '../../geocoding/address';
import { houseKey } from '../../geocoding/addressKey';
import { geocode } from '../../geocoding/geocode';
import { isSameLocality } from '../../geocoding/houses';
import { isFarFromTown, readPin, splitCoordinates } from '../../geocoding/typedPin';
import { eventLinkSchema } from '../../imports/form';
import type { Services } from '../../services';
import { text } from '../text';
import { daysIn, type ListingForm } from './values';

type Refusal = Pick<ListingForm, 'errors' | 'suggestion'>;
type Pin = Pick<OwnSale, 'lat' | 'lng'>;

const { listingForm: words } = text;

const listingSchema = newSaleSchema.extend({ eventId: eventLinkSchema.nullable() });

const isSameAddress = (one: string, other: string): boolean => {
  const [a, b] = [one, other].map(parseAddress);
  return (
    one === other || (houseKey(a) !== null && houseKey(a) === houseKey(b) && isSameLocality(a, b))
  );
};

/** Typed coordinates come first, then the pin the sale has at this address, then the address table. */
const findPin = async (
  services: Services,
  address: string,
  { lat = '', lng = '', intent }: ListingForm['values'],
  before?: OwnSale,
): Promise<Pin | Refusal> => {
  if (lat.trim() || lng.trim()) {
    const pin = lng.trim() ? readPin(lat, lng) : readPin(...splitCoordinates(lat));
    return pin && !isFarFromTown(pin, parseAddress(address))
      ? pin
      : { errors: { lat: pin ? words.distantPin : words.badPin } };
  }
  if (before && before.lat !== null && isSameAddress(address, before.address)) {
    return before;
  }
  const [place] = await geocode(services, address);
  const suggestion = place?.precision === 'earlierSale' ? place.label : undefined;
  if (place?.precision === 'house' || (suggestion && intent === 'saveWithEarlierPin')) {
    return place;
  }
  return intent === 'saveDraft'
    ? { lat: null, lng: null }
    : { errors: { address: words.unplaced }, suggestion };
};

/** The sale that the form describes, or all that is wrong with it. */
export const checkListingForm = async (
  services: Services,
  { values, photos, errors }: ListingForm,
  before?: OwnSale,
): Promise<NewSale | Refusal> => {
  const { id, kind, title, description, address, visibility, cover, street } = values;
  const { data: sale, error } = listingSchema.safeParse({
    ...{ id, kind, title, description, address, visibility },
    days: daysIn(values),
    photoUrls: [...photos].sort((a, b) => Number(b === cover) - Number(a === cover)),
    streetPhotoUrl: photos.find(photo => photo === street) ?? null,
    eventId: values.eventId?.trim() || null,
  });
  if (!sale || errors.photoUrls) {
    const issues = error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [];
    return { errors: { ...Object.fromEntries(issues), ...errors } };
  }
  const pin = await findPin(services, sale.address, values, before);
  return 'errors' in pin ? pin : { ...sale, lat: pin.lat, lng: pin.lng };
};
