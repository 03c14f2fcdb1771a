import path from 'node:path';
import { exportApp } from '../../../dev/expoCli.mjs';
import { preparePracticeValley } from '../../../dev/valley/preparePracticeValley.mjs';

export const PAGE_DIR = path.resolve(import.meta.dirname, '../../../dev/.cache/page');

/** Exports the browser app and builds the practice valley, once for all journeys. */
export default async function prepare() {
  await Promise.all([
    exportApp(['--platform', 'web', '--no-minify', '--output-dir', PAGE_DIR, 'dev']),
    preparePracticeValley(),
  ]);
}
