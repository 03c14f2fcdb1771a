const mottled = (color, speckColor, minZoom = 12) => ({
  color,
  texture: { name: 'speckle', color: speckColor, minZoom },
});

const WATER = '#2A5563';
const flowing = (kind, width) => ({
  match: { kind },
  color: WATER,
  width,
  growth: { 10: 0.25, 15: 1, 18: 5 },
});

/** Looks like the ground from above: land cover, roofs and shadows, with no roads or names. */
export const aerialStyle = {
  ground: '#68744A',
  coats: [
    {
      type: 'areas',
      fills: {
        forest: mottled('#243D25', '#30502E'),
        scrub: mottled('#55683C', '#425831'),
        heath: mottled('#73764E', '#6B7048'),
        meadow: mottled('#66823F', '#6A8543'),
        farmland: { color: '#939058' },
        orchard: {
          color: '#66823F',
          texture: { name: 'fruitTrees', color: '#30502E', minZoom: 14 },
        },
        vineyard: { color: '#7F8350', texture: { name: 'vines', color: '#425831', minZoom: 14 } },
        park: mottled('#587A3C', '#456834'),
        cemetery: mottled('#66754E', '#55683C'),
        pitch: { color: '#5C8A42' },
        rock: mottled('#8C8880', '#838078'),
        scree: mottled('#A6A196', '#9C978D'),
        sand: { color: '#D1C097' },
        glacier: { color: '#E6EDF2' },
        wetland: mottled('#56694A', '#4A604A'),
        residential: mottled('#75786A', '#66735A'),
        campus: { color: '#807F75' },
        industrial: { color: '#8A8884' },
        parking: { color: '#6E6E6E' },
      },
    },
    {
      type: 'areas',
      fills: { building: { color: '#A3705A' } },
      outline: { color: '#4A3A32', width: 0.6, minZoom: 16 },
    },
    {
      type: 'shading',
      shadow: { color: '#060C18', opacity: 0.55 },
      light: { color: '#FFF2CC', opacity: 0.16 },
      exaggeration: { 6: 3, 12: 1.2 },
    },
    { type: 'lines', rules: [flowing('stream', 0.6), flowing('canal', 1.5), flowing('river', 3)] },
    { type: 'areas', fills: { water: { color: WATER } } },
  ],
};
