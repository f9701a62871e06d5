export interface PhotosTables {
  photos: {
    name: string;
    ownerId: string | null;
    /** How long a new upload waits for its form to be saved. Null once it has been used. */
    keepUnusedUntil: Date | null;
  };
  photoUses: { photo: string; saleId: string | null; eventId: string | null };
}
