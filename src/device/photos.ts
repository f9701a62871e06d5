export interface PickedPhotos {
  /** Upright JPEGs of at most PHOTO_EDGE_PX. Each address still opens after a restart. */
  uris: string[];
  /** How many of the chosen files were not usable pictures. */
  unusable: number;
}

export interface PhotoSource {
  /** Cancelling gives no photos. Rejects when the camera or library can't be opened. */
  pick(from: 'library' | 'camera'): Promise<PickedPhotos>;
  /** The multipart body of `POST /photos` for a picked photo. */
  toUpload(uri: string): Promise<FormData>;
}
