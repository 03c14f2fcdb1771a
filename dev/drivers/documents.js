import { chooseFile } from './chooseFile';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);
const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const keepsNoCopy = async () => {};

/** @type {import('../../drivers/documents').DocumentsDriver} */
export const documents = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: () => bytesOf(file),
      readRange: (start, length) => bytesOf(file.slice(start, start + length)),
      discard: keepsNoCopy,
    };
  },

  async share({ name, mimeType }, write) {
    const chunks = [];
    await write((chunk) => chunks.push(new Blob([chunk])));
    const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    element('a', { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  removeCopies: keepsNoCopy,
};
