import fs from 'node:fs/promises';
import { HttpError } from '../http/HttpError.js';

/** Uploads stop short of a full disk, so that photos can still be deleted and reported. */
const RESERVE_BYTES = 100 * 2 ** 20;
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

const diskFull = () =>
  new HttpError(507, 'diskFull', 'The server’s disk is full. Try again later.');

export async function checkRoom(folder) {
  const { bavail, bsize } = await fs.statfs(folder);
  if (bavail * bsize < RESERVE_BYTES) throw diskFull();
}

/** Error middleware for a disk that filled up all the same. */
export function explainFullDisk(error, _request, _response, next) {
  next(FULL_DISK_CODES.includes(error.code) ? diskFull() : error);
}
