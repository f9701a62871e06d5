import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { eventsService } from '../../services/events.service';
import { salesService } from '../../services/sales.service';
import type { Posting, PostingType } from '../../types/posting.types';
import type { RootState } from '../../types/store.types';
import { accountDeleted, selectUserId, signedIn } from '../session/session.slice';

export interface UnsavedForm {
  /** The id that the sale or event has, or will have. */
  id: string;
  /** Null for a guest's form, which is assigned to the next user who signs in. */
  ownerId: string | null;
  type: PostingType;
  /** False once the sale or event exists on the server. */
  isNew: boolean;
  changes: Partial<Posting>;
  /** Maps the URI of each uploaded local photo to its server URL. */
  uploadedUrls: Record<string, string>;
}

export interface SellingState {
  /** Newest first. */
  forms: UnsavedForm[];
}

const initialState: SellingState = { forms: [] };

const findForm = ({ forms }: SellingState, id: string): UnsavedForm | undefined =>
  forms.find(form => form.id === id);

export const unsavedSlice = createSlice({
  name: 'selling',
  initialState,
  reducers: {
    formChanged: (state, { payload }: PayloadAction<Omit<UnsavedForm, 'uploadedUrls'>>) => {
      const form = findForm(state, payload.id);
      if (form) {
        form.changes = payload.changes;
      } else {
        state.forms.unshift({ ...payload, uploadedUrls: {} });
      }
    },
    formRemoved: (state, { payload: id }: PayloadAction<string>) => {
      state.forms = state.forms.filter(form => form.id !== id);
    },
    photoUploaded: (
      state,
      { payload }: PayloadAction<{ id: string; uri: string; url: string }>,
    ) => {
      const form = findForm(state, payload.id);
      if (form) {
        form.uploadedUrls[payload.uri] = payload.url;
      }
    },
    uploadsExpired: (state, { payload: id }: PayloadAction<string>) => {
      const form = findForm(state, id);
      if (form) {
        form.uploadedUrls = {};
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload: { user } }) => {
        for (const form of state.forms) {
          form.ownerId ??= user.id;
        }
      })
      .addCase(accountDeleted, (state, { payload: { userId } }) => {
        state.forms = state.forms.filter(form => form.ownerId !== userId);
      })
      // A save can succeed although its response is lost. That form must not be restored as a new
      // one, because saving the next posting under its id would overwrite the first.
      .addMatcher(
        isAnyOf(
          salesService.endpoints.ownSales.matchFulfilled,
          eventsService.endpoints.getOwnEvents.matchFulfilled,
        ),
        (state, { payload: savedPostings }) => {
          for (const form of state.forms) {
            if (savedPostings.some(({ id }) => id === form.id)) {
              form.isNew = false;
            }
          }
        },
      ),
});

export const { formChanged, formRemoved, photoUploaded, uploadsExpired } = unsavedSlice.actions;

/** Selects the current user's unsaved edit of `editedId`, or else their new form of `type`. */
export const selectUnsavedForm = (
  state: RootState,
  type: PostingType,
  editedId: string | undefined,
): UnsavedForm | undefined =>
  state.selling.forms
    .filter(form => form.ownerId === selectUserId(state))
    .find(form => (editedId ? form.id === editedId : form.isNew && form.type === type));

const NO_UPLOADS: UnsavedForm['uploadedUrls'] = {};

export const selectUploadedUrls = (state: RootState, id: string): UnsavedForm['uploadedUrls'] =>
  findForm(state.selling, id)?.uploadedUrls ?? NO_UPLOADS;
