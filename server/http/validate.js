import { z } from 'zod';
import { HttpError } from './HttpError.js';

/** The value as a zod schema parses it. Otherwise it throws a 400 that names the first fault. */
export function validate(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  if (value === undefined) {
    throw new HttpError(400, 'invalidRequest', 'Send a body with Content-Type: application/json.');
  }
  const [{ path, message }] = error.issues;
  const field = z.core.toDotPath(path);
  throw new HttpError(400, 'invalidRequest', field ? `${field}: ${message}` : message);
}
