import type { Settings } from '../settings';

export const PHOTO_PATH = '/photos/';

/** What goes before a photo's file name to make its address. */
export const photoBase = ({ PUBLIC_URL }: Settings): string => PUBLIC_URL + PHOTO_PATH;

export const photoName = (url: string): string => url.slice(url.lastIndexOf('/') + 1);
