/** A map that saves tiles itself names them with no ending, so ours must be named alike. */
export const savedTileName = (map, tile) => (map.savesTiles ? tile : `${tile}.png`);

export const savedTileTemplate = (map, folderUri) =>
  `${folderUri}/${savedTileName(map, '{z}/{x}/{y}')}`;
