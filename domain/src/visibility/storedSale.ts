import type { OwnSale } from '../shapes/sale';

type Derived = 'approximate' | 'photoUrls' | 'photoCount' | 'streetPhotoUrl' | 'status';

/** All that the server knows of a sale. It reaches a viewer only through `viewSale`. */
export interface StoredSale extends Omit<OwnSale, Derived | 'releaseAt' | 'createdAt'> {
  /**
   * Of a detected sale's rounded point. One that lies by another's circle has none, and shows only
   * with premium.
   */
  snappedGeohash: string | null;
  /** File names, so that the server's address can change. */
  photos: string[];
  streetPhoto: string | null;
  /** Set while the visibility is `release10am` and the sale has a pin. */
  releaseAt: Date | null;
  endsAt: Date | null;
  removedAt: Date | null;
  createdAt: Date;
}
