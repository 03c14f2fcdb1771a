/** The storage drivers over two maps, `values` and `texts`, which a test may look into or damage. */
export function memoryDrivers() {
  const values = new Map();
  const texts = new Map();
  const pathsIn = (folder) => [...texts.keys()].filter((path) => path.startsWith(`${folder}/`));
  let idCount = 0;
  return {
    values,
    texts,
    newId: () => `id${++idCount}`,

    keyValue: {
      keys: async () => [...values.keys()],
      read: async (key) => values.get(key) ?? null,
      readMany: async (keys) => keys.map((key) => values.get(key) ?? null),
      write: async (entries) => entries.forEach(([key, text]) => values.set(key, text)),
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
    },

    files: {
      async readText(path) {
        if (!texts.has(path)) throw new Error(`There is no file ${path}.`);
        return texts.get(path);
      },
      write: async (path, text) => void texts.set(path, text),
      append: async (path, text) => void texts.set(path, (texts.get(path) ?? '') + text),
      remove: async (path) => void texts.delete(path),
      list: async (folder) => pathsIn(folder).map((path) => path.slice(folder.length + 1)),
      sizeOf: async (folder) =>
        pathsIn(folder).reduce((sum, path) => sum + texts.get(path).length, 0),
      removeFolder: async (folder) => pathsIn(folder).forEach((path) => texts.delete(path)),
    },
  };
}
