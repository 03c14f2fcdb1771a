import { z } from 'zod';

const MAX_DISPLAY_NAME = 40;

/** Control characters, and the marks that would turn the text after a name around. */
const UNPRINTABLE = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const tidy = (text) => text.replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim();

/** The name that is shown beside a user's photos. */
export const displayNameSchema = z
  .string('Enter a display name.')
  .overwrite(tidy)
  .min(1, { error: 'Enter a display name.', abort: true })
  .max(MAX_DISPLAY_NAME, `A display name has at most ${MAX_DISPLAY_NAME} characters.`)
  .regex(LETTER_OR_DIGIT, 'A display name needs a letter or a digit.');
