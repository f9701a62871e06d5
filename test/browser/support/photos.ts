import { picture } from '../../support/client';

/** Distinct JPEGs, for `phone.choosePhotos` or a file input. */
export const photoFiles = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await picture(320, 240, `hsl(${(index * 47) % 360}, 55%, 55%)`).toBuffer(),
    })),
  );
