import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_PHOTOS, PHOTO_EDGE_PX } from '@saturhaul/domain';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoSource } from '../photos';

const JPEG_QUALITY = 85;
const EXTRA_ROTATION = 0;
const IN_CACHE_FOLDER = null;
const KEEP_METADATA = false;

/** The resizer turns the picture upright. Resolves to null for a file that it can't read. */
const shrink = (uri: string): Promise<string | null> =>
  ImageResizer.createResizedImage(
    uri,
    PHOTO_EDGE_PX,
    PHOTO_EDGE_PX,
    'JPEG',
    JPEG_QUALITY,
    EXTRA_ROTATION,
    IN_CACHE_FOLDER,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  ).then(
    resized => resized.uri,
    () => null,
  );

export const photos: PhotoSource = {
  async pick(from) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = from === 'camera'
      ? await launchCamera({ mediaType: 'photo' })
      : await launchImageLibrary({ mediaType: 'photo', selectionLimit: MAX_PHOTOS });
    if (errorCode) {
      throw new Error(errorMessage ?? errorCode);
    }

    // One at a time: sixteen decoded camera pictures don't fit in a small phone's memory.
    const uris: string[] = [];
    for (const { uri } of assets) {
      const shrunk = uri && (await shrink(uri));
      if (shrunk) {
        uris.push(shrunk);
      }
    }
    return { uris, unusable: assets.length - uris.length };
  },

  async toUpload(uri) {
    const body = new FormData();
    body.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
