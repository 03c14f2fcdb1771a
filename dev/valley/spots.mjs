// The lesser places that ways lead to. Unlike the gazetteer's, these may move or go.
import { at } from './frame.mjs';

export const HAMLETS = {
  terrace: { name: 'Sonnleiten', ...at(-4150, -2550) },
  lakeside: { name: 'Seeöd', ...at(1330, 3230) },
};

/** Summer farms on high pastures. */
export const ALMS = {
  gams: { name: 'Gamsbachalm', ...at(-3000, 620) },
  eis: { name: 'Eisbodenalm', ...at(-330, -3750) },
  mittag: { name: 'Mittagsalm', ...at(1750, -2150) },
  laerch: { name: 'Lärchbodenalm', ...at(5250, -2450) },
  muehl: { name: 'Mühlbachalm', ...at(5700, 1900) },
  auer: { name: 'Aueralm', ...at(1300, 4900) },
  wind: { name: 'Windeckalm', ...at(-3250, 5400) },
  weissach: { name: 'Weißachalm', ...at(-5950, -1550) },
  scharten: { name: 'Schartenalm', ...at(-3050, -5350) },
  kuh: { name: 'Kühbergalm', ...at(5900, 5000) },
  oed: { name: 'Ödgrundalm', ...at(-6700, 4700) },
  kar: { name: 'Karalm', ...at(4500, -6900) },
  ross: { name: 'Roßalm', ...at(-6300, -4050) },
  wald: { name: 'Waldalm', ...at(-5000, -6700) },
  hinter: { name: 'Hintere Aueralm', ...at(-900, 7150) },
};

/** Summits that the erosion left. Their heights are read from the land. */
export const LESSER_PEAKS = [
  { name: 'Hinterer Schartenturm', ...at(-960, -6120) },
  { name: 'Ödkarkopf', ...at(6180, -5040) },
  { name: 'Dreitorzinne', ...at(7020, -4980) },
  { name: 'Gratlspitz', ...at(7200, -1380) },
  { name: 'Rötelzahn', ...at(-4920, -360) },
  { name: 'Schafkopf', ...at(-4680, 5550) },
  { name: 'Nebelschneid', ...at(-5700, 6810) },
  { name: 'Kleiner Firnkopf', ...at(1290, -6600) },
  { name: 'Grüner Buckel', ...at(5490, -6150) },
];

export const SADDLES = {
  tarn: { name: 'Lackenscharte', ...at(-4200, 2750) },
  roetel: { name: 'Röteljoch', ...at(-5500, 600) },
  hirsch: { name: 'Hirschsattel', ...at(4900, 350) },
  firn: { name: 'Firntörl', ...at(3000, -5500) },
  auer: { name: 'Auersattel', ...at(-1000, 6200) },
};

export const CHAIR_LIFT = {
  name: 'Lärchenlift',
  bottom: { name: 'Lärchenlift Talstation', ...at(3640, -1200) },
  top: { name: 'Lärchenlift Bergstation', ...at(3420, 600) },
};

export const CAMPSITE = { name: 'Camping Seewinkel', ...at(2600, 3330) };
