import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { getChangedFields } from '../../libs/utils/posting.utils';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/search/filters.slice';
import { formChanged, formRemoved, selectUnsavedForm } from '../../store/selling/unsaved.slice';
import { selectUserId } from '../../store/session/session.slice';
import type { Posting, PostingType } from '../../types/posting.types';
import type { RootState } from '../../types/store.types';
import { createPostingSchema } from './postingSchema';

export interface PersistedFormOptions {
  type: PostingType;
  /** The id of the sale or event to edit. Undefined creates a new one. */
  editedId?: string;
  /** The values on the server, or the defaults of a new posting. Read only on mount. */
  baseValues: Posting;
  /** The event that a new sale joins, and the days that it starts with. */
  eventValues?: Pick<Posting, 'eventId' | 'days'>;
}

export interface PersistedForm {
  id: string;
  form: UseFormReturn<Posting>;
  baseValues: Posting;
  /** True if the form was mounted with unsaved changes from storage. */
  isRestored: boolean;
}

const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

/** Creates a form that persists every change to the store, under the current user's id. */
export const usePersistedForm = (options: PersistedFormOptions): PersistedForm => {
  const { type, editedId, eventValues } = options;
  const store = useStore<RootState>();
  const [baseValues] = useState(options.baseValues);
  const [unsavedForm] = useState(() => selectUnsavedForm(store.getState(), type, editedId));
  const [id] = useState(() => editedId ?? unsavedForm?.id ?? createUuid());

  // An ended posting must stay editable, so its own last date is valid too.
  const today = useAppSelector(selectToday);
  const lastDate = baseValues.days[baseValues.days.length - 1].date;
  const minDate = lastDate < today ? lastDate : today;
  const resolver = useMemo(() => zodResolver(createPostingSchema(minDate)), [minDate]);

  const restoredValues = { ...baseValues, ...unsavedForm?.changes };
  const isJoiningEvent = eventValues && eventValues.eventId !== restoredValues.eventId;
  const defaultValues = isJoiningEvent ? { ...restoredValues, ...eventValues } : restoredValues;
  const form = useForm<Posting>({ defaultValues, resolver });

  const { subscribe } = form;
  useEffect(() => {
    const persistValues = (values: Posting): void => {
      const changes = getChangedFields(baseValues, values);
      if (isEmpty(changes)) {
        store.dispatch(formRemoved(id));
      } else {
        const ownerId = selectUserId(store.getState());
        store.dispatch(formChanged({ id, ownerId, type, isNew: !editedId, changes }));
      }
    };
    return subscribe({
      formState: { values: true },
      // `name` is set only when a field has changed.
      callback: ({ values, name }) => name && persistValues(values),
    });
  }, [subscribe, store, baseValues, id, type, editedId]);

  const isRestored = !isEmpty(getChangedFields(baseValues, restoredValues));
  return { id, form, baseValues, isRestored };
};
