import { PHOTO_EDGE_PX } from '@saturhaul/domain';
import axios from 'axios';
import type { PhotoSource } from '../../src/device/photos';

const chooseFiles = (from: 'library' | 'camera'): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: from === 'library',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.appendChild(input).click();
  });

const toJpeg = async (file: File): Promise<Blob> => {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_EDGE_PX / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
};

// A blob's address dies with the page, so the gateway stands in for the phone's file system.
const keep = async (jpeg: Blob): Promise<string> =>
  (
    await axios.post<{ url: string }>('/dev/files', jpeg, {
      headers: { 'content-type': jpeg.type },
    })
  ).data.url;

export const photos: PhotoSource = {
  async pick(from) {
    const files = await chooseFiles(from);
    const results = await Promise.allSettled(files.map(toJpeg));
    const jpegs = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
    return { uris: await Promise.all(jpegs.map(keep)), unusable: files.length - jpegs.length };
  },
  async toUpload(uri) {
    const form = new FormData();
    form.append('photo', (await axios.get<Blob>(uri, { responseType: 'blob' })).data, 'photo.jpg');
    return form;
  },
};
