/** Every stored photo has a small copy beside it. */
export const thumbnailOf = (photo: string): string => photo.replace(/\.jpg$/, '.thumb.jpg');
