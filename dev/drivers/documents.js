const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

function chooseFile() {
  return new Promise((resolve) => {
    element('input', {
      type: 'file',
      onchange: ({ target }) => resolve(target.files[0]),
      oncancel: () => resolve(null),
    }).click();
  });
}

/** @type {import('../../drivers/documents').DocumentsDriver} */
export const documents = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, readBytes };
  },

  async share({ name, mimeType }, write) {
    const chunks = [];
    await write((chunk) => chunks.push(new Blob([chunk])));
    const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    element('a', { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
