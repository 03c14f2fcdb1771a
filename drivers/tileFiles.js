import { Paths } from 'expo-file-system';
import { binaryFilesIn } from './binaryFiles';

/** Files that can be fetched again, and so stay out of the phone's backups. */
export const tileFiles = binaryFilesIn(Paths.cache);
