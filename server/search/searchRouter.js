import { Router } from 'express';
import { z } from 'zod';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@tarnway/core/places/nameMatch';
import { placeParam } from '../http/schemas.js';
import { validate } from '../http/validate.js';
import { createSearch } from './createSearch.js';

const searchQuery = z.object({
  q: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
  near: placeParam.optional(),
});

/** `GET /search`. */
export function createSearchRouter({ db }) {
  const search = createSearch(db);
  return Router().get('/search', (request, response) => {
    const { q, near } = validate(searchQuery, request.query);
    response.json(search(q, near));
  });
}
