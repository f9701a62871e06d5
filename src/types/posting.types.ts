import type { NewSale, Point, SaleDay, SaleKind, Visibility } from '@saturhaul/domain';

export type PostingType = NewSale['source'] | 'event';

/** A pin is valid only for the `address` that it was placed for. */
export interface Pin extends Point {
  address: string;
}

export interface PostingPhoto {
  uri: string;
  /** True if `uri` is a URL on the server, false if it is a local file. */
  isRemote: boolean;
}

/** The form values of a sale or an event. An event ignores the last four fields. */
export interface Posting {
  title: string;
  address: string;
  pin: Pin | null;
  days: SaleDay[];
  description: string;
  /** The first is the cover. */
  photos: PostingPhoto[];
  streetPhotoUri: string | null;
  kind: SaleKind;
  visibility: Visibility;
  eventId: string | null;
}

export interface PostingSubmission {
  type: PostingType;
  /** Generated on the client for a new posting, which makes a repeated save idempotent. */
  id: string;
  values: Posting;
  /** The values on the server when editing began. Undefined for a new posting. */
  savedValues?: Posting;
}
