import { z } from 'zod';

export interface PhotoSize {
  maxEdgePixels: number;
  /** The security rules hold the same limits. */
  maxBase64Length: number;
}

export const FULL_PHOTO: PhotoSize = { maxEdgePixels: 1280, maxBase64Length: 270_000 };
export const THUMBNAIL: PhotoSize = { maxEdgePixels: 400, maxBase64Length: 30_000 };

/** A base64 JPEG. The app adds the `data:` prefix itself, so a member cannot make it load a URL. */
export const photoDocumentSchema = z.object({ image: z.string() });

export interface PickedPhoto {
  image: string;
  thumbnail: string;
}
