import { checkPointLines } from './pointFile';

/**
 * How the files of routes or tracks go into a backup and come back: as they are, after a check.
 *
 * @returns {import('../dataOwners').Attachment}
 */
export function createPointAttachment({ files, pathOf, newFileName, isPoint }) {
  const remove = (summary) => files.remove(pathOf(summary.file));

  return {
    remove,

    async read(summary, pace) {
      const lines = (await files.readText(pathOf(summary.file))).split('\n');
      await checkPointLines(lines, isPoint, pace);
      return lines;
    },

    async write(summary, lines, pace) {
      await checkPointLines(lines, isPoint, pace);
      const written = { ...summary, file: newFileName() };
      try {
        for (const [index, line] of lines.entries()) {
          await files.append(pathOf(written.file), index === 0 ? line : `\n${line}`);
          await pace();
        }
      } catch (error) {
        await remove(written);
        throw error;
      }
      return written;
    },
  };
}
