import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useRoundedCenter } from '../../libs/hooks/useRoundedCenter';
import { canAutoPin, getValidPin } from '../../libs/utils/pin.utils';
import { toFailure } from '../../services/failure.service';
import { useLazyGeocodeQuery } from '../../services/sales.service';
import { useAppDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { savePosting } from '../../store/selling/save.thunks';
import type { Posting } from '../../types/posting.types';
import type { PersistedForm, PersistedFormOptions } from './usePersistedForm';

export interface SaveCallbacks<Saved> {
  getSavedMessage(saved: Saved): string;
  /** Called only if the form's screen is still focused. */
  onSaved(saved: Saved): void;
}

interface SaveState {
  submitForm(): void;
  isSaving: boolean;
  /** The message of an error that belongs to no field. */
  errorMessage: string | undefined;
}

/** Maps the `field` of an API error to the form field that displays it. */
const FORM_FIELD_NAMES: Record<string, keyof Posting | undefined> = {
  title: 'title',
  name: 'title',
  address: 'address',
  description: 'description',
  photo: 'photos',
  photoUrls: 'photos',
  eventId: 'eventId',
};

export const useSavePosting = <Saved>(
  { type, editedId, getSavedMessage, onSaved }: PersistedFormOptions & SaveCallbacks<Saved>,
  { id, form, baseValues }: PersistedForm,
): SaveState => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const center = useRoundedCenter();
  const [geocodeAddress] = useLazyGeocodeQuery();
  const { attempt, busy: isSaving, problem: errorMessage } = useAttempt();

  /** The user can submit before the debounced lookup has set the pin. */
  const geocodeMissingPin = async (): Promise<void> => {
    const { address, pin } = form.getValues();
    if (!address.trim() || getValidPin({ address, pin })) {
      return;
    }
    const { data: places } = await geocodeAddress({ q: address.trim(), near: center });
    const place = places?.[0];
    if (place && canAutoPin(place, type === 'event')) {
      form.setValue('pin', { lat: place.lat, lng: place.lng, address });
    }
  };

  /** Shows a field's error at that field, and rethrows any other. */
  const handleSaveError = (error: unknown): void => {
    const { field, message: reason } = toFailure(error);
    if (!navigation.isFocused()) {
      dispatch(showNotice(t('selling.form.notSaved', { reason })));
    }
    const fieldName = field && FORM_FIELD_NAMES[field];
    if (!fieldName) {
      throw error;
    }
    const message = field === 'photo' ? t('selling.photos.failed', { reason }) : reason;
    form.setError(fieldName, { type: 'server', message }, { shouldFocus: true });
  };

  const saveValues = async (values: Posting): Promise<void> => {
    const submission = { type, id, values, savedValues: editedId ? baseValues : undefined };
    const saved = await dispatch(savePosting<Saved>(submission)).catch(handleSaveError);
    if (!saved) {
      return;
    }
    dispatch(showNotice(getSavedMessage(saved)));
    if (navigation.isFocused()) {
      onSaved(saved);
    }
  };

  const submitForm = (): Promise<boolean> =>
    attempt(async () => {
      Keyboard.dismiss();
      await geocodeMissingPin();
      await form.handleSubmit(saveValues)();
    });

  return { submitForm, isSaving, errorMessage };
};
