import type { AxiosRequestConfig } from 'axios';
import { v5 as deriveUuid } from 'uuid';
import { buildEventBody, buildSaleBody, getChangedFields } from '../../libs/utils/posting.utils';
import { backend } from '../../services/backend.service';
import { toFailure } from '../../services/failure.service';
import type { PostingPhoto, PostingSubmission } from '../../types/posting.types';
import type { AppThunk } from '../../types/store.types';
import { selectUserId } from '../session/session.slice';
import { requireSignIn } from '../session/session.thunks';
import { formRemoved, photoUploaded, selectUploadedUrls, uploadsExpired } from './unsaved.slice';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the photos' server URLs. Each upload is recorded, so a retry sends only the rest. */
const uploadPhotos =
  ({ id, values }: PostingSubmission, token: string): AppThunk<Promise<string[]>> =>
  async (dispatch, getState, { http, device }) => {
    const uploadedUrls = selectUploadedUrls(getState(), id);

    const uploadPhoto = async ({ uri, isRemote }: PostingPhoto): Promise<string> => {
      const existingUrl = isRemote ? uri : uploadedUrls[uri];
      if (existingUrl) {
        return existingUrl;
      }
      const body = await device.photos.toUpload(uri);
      const config = { token, quiet: true, timeout: UPLOAD_TIMEOUT_MS };
      const { data } = await http.postForm<{ url: string }>('/photos', body, config);
      dispatch(photoUploaded({ id, uri, url: data.url }));
      return data.url;
    };

    const uploads = values.photos.map(uploadPhoto);
    // The form marks the failed photos, so every upload must settle before the first error is thrown.
    await Promise.allSettled(uploads);
    return Promise.all(uploads).catch(error =>
      Promise.reject({ ...toFailure(error), field: 'photo' }),
    );
  };

/** An edit sends only its changed fields, which preserves concurrent edits of other fields. */
const buildRequest = (
  { type, id, values, savedValues }: PostingSubmission,
  photoUrls: string[],
): AxiosRequestConfig => {
  const isEvent = type === 'event';
  const url = isEvent ? '/events' : '/sales';
  const buildBody = isEvent ? buildEventBody : buildSaleBody;
  const body = buildBody(values, photoUrls);
  if (!savedValues) {
    return { method: 'post', url, data: { ...body, id, source: isEvent ? undefined : type } };
  }
  const savedPhotoUrls = savedValues.photos.map(photo => photo.uri);
  const savedBody = buildBody(savedValues, savedPhotoUrls);
  return { method: 'patch', url: `${url}/${id}`, data: getChangedFields(savedBody, body) };
};

/** Resolves to the saved sale or event, or to null if the form's owner is not signed in. */
export const savePosting =
  <Saved>(submission: PostingSubmission): AppThunk<Promise<Saved | null>> =>
  async (dispatch, getState, { http, flush }) => {
    let ownerId = selectUserId(getState());
    const isOwnerSignedIn = (): boolean => ownerId === selectUserId(getState());

    const sendPosting = async (id: string): Promise<Saved | null> => {
      await dispatch(requireSignIn());
      ownerId ??= selectUserId(getState());
      // Every request uses this token, even if another user signs in before the save completes.
      const { token } = getState().session;
      if (!token || !isOwnerSignedIn()) {
        return null;
      }
      const photoUrls = await dispatch(uploadPhotos(submission, token));
      // Persist the id first, so that saving again after a crash creates no duplicate.
      await flush();
      const request = buildRequest({ ...submission, id }, photoUrls);
      const response = await http.request<Saved>({ ...request, token, quiet: true });
      dispatch(formRemoved(submission.id));
      dispatch(backend.util.invalidateTags(['Sales', 'Events']));
      return isOwnerSignedIn() ? response.data : null;
    };

    try {
      return await sendPosting(submission.id);
    } catch (error) {
      const { status, code } = toFailure(error);
      if (status === 401) {
        // The session has expired, so the retry opens Sign in.
        return sendPosting(submission.id);
      }
      if (code === 'unknown_photo') {
        // The server deletes uploads that stay unused.
        dispatch(uploadsExpired(submission.id));
        return sendPosting(submission.id);
      }
      if (code === 'id_taken') {
        // An earlier save succeeded, and that sale was deleted with its photos. The replacement id
        // is deterministic, so further retries stay idempotent.
        dispatch(uploadsExpired(submission.id));
        return sendPosting(deriveUuid('replacement', submission.id));
      }
      throw error;
    }
  };
