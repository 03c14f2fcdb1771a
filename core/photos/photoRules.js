// What a community photo must be, for the app's form and for the server.
import { z } from 'zod';
import { displayNameSchema } from '../displayName.js';

/**
 * @typedef {object} ListedPhoto An item of `GET /photos`.
 * @property {string} remoteId
 * @property {string} url
 * @property {string} thumbnailUrl
 * @property {number} width
 * @property {number} height
 * @property {number} lat
 * @property {number} lon
 * @property {string} caption
 * @property {'trailCondition' | 'landmark' | 'viewpoint'} category
 * @property {string} authorName
 * @property {string | null} takenAt
 * @property {string} createdAt When it was shared.
 * @property {number} count How many photos it stands for, itself included.
 */

export const PHOTO_CATEGORIES = ['trailCondition', 'landmark', 'viewpoint'];
export const REPORT_REASONS = ['offensive', 'privacy', 'wrongPlace', 'spam'];

export const MAX_CAPTION = 280;
export const MAX_SIDE_PX = 2560;
export const JPEG_QUALITY = 0.8;
export const PHOTOS_PER_PAGE = 60;

/** The app asks its own server for this path, so that a stored photo outlasts a change of address. */
export const imagePath = (remoteId, size) => `/photos/${encodeURIComponent(remoteId)}/${size}.jpg`;

/** Control characters but the line break, and the marks that would turn the text around. */
const UNPRINTABLE = /(?!\n)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

// A multipart form sends each line break as two characters.
const tidy = (text) => text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, ' ').normalize().trim();

/** In code points, so that an emoji such as 🏔 counts once. */
export const captionLength = (text) => [...tidy(text)].length;

/** What the user types and chooses. */
export const photoFormSchema = z.object({
  caption: z
    .string()
    .overwrite(tidy)
    .refine(
      (text) => captionLength(text) <= MAX_CAPTION,
      `A caption has at most ${MAX_CAPTION} characters.`,
    )
    .default(''),
  category: z.enum(PHOTO_CATEGORIES, {
    error: ({ input }) => (input == null ? 'Choose a category.' : undefined),
  }),
  displayName: displayNameSchema,
});
