// The practice valley's named places, each `{name, lat, lon}`. The land and its ways are built
// around them, so they stay put when the generator changes. Browser code may import this file.
import { at, MAP_REACH_M, toLonLat } from './frame.mjs';

export const VALLEY = {
  name: 'Practice valley',
  attribution: 'Made-up practice map',
  bbox: [...toLonLat([-MAP_REACH_M, -MAP_REACH_M]), ...toLonLat([MAP_REACH_M, MAP_REACH_M])],
};

/** On the main street of Tarnau, far enough out for the dot to leave the village's name clear. */
export const START_POSITION = at(40, 261);
/** Where the main street passes the middle of Tarnau. */
export const HIGH_STREET = at(-130, 130);

export const VILLAGES = {
  main: { name: 'Tarnau', ...at(-220, 20) },
  upper: { name: 'Oberweißach', ...at(-3650, -3300) },
  lower: { name: 'Mühlbrück', ...at(3950, 4950) },
  side: { name: 'Hinterlärch', ...at(3500, -1480) },
};

export const PEAKS = {
  main: { name: 'Großer Tarnstein', ele: 2486, ...at(-5600, 2300) },
  near: { name: 'Sonnenköpfl', ele: 1742, ...at(-1300, 1950) },
  ridge: { name: 'Gamszahn', ele: 2214, ...at(-3100, 2700) },
  ferrata: { name: 'Rötelwand', ele: 2193, ...at(-4500, -700) },
  highest: { name: 'Hoher Firnkopf', ele: 2781, ...at(1700, -6600) },
  ski: { name: 'Hirschkogel', ele: 1812, ...at(3400, 700) },
  south: { name: 'Dohlenspitze', ele: 2268, ...at(2300, -3900) },
  spur: { name: 'Mittagsnase', ele: 1766, ...at(1000, -2500) },
  north: { name: 'Auerhahnkopf', ele: 1688, ...at(300, 5700) },
  northWest: { name: 'Windeck', ele: 2141, ...at(-4600, 6000) },
  east: { name: 'Morgenhorn', ele: 2097, ...at(6600, -600) },
  southEast: { name: 'Weißkarspitze', ele: 2433, ...at(4700, -5100) },
  southWest: { name: 'Schartenturm', ele: 2305, ...at(-1500, -5700) },
};

export const HUTS = {
  tarn: { name: 'Blaulackenhütte', ...at(-4170, 1530) },
  near: { name: 'Sonnenalm', ...at(-1250, 1250) },
  glacier: { name: 'Firnkopfhaus', ...at(1250, -5000) },
  north: { name: 'Jägerstüberl', ...at(-1500, 4750) },
};

export const LAKE = { name: 'Grünwaldsee', ele: 790, ...at(1600, 2300) };

export const TARN = { name: 'Blaue Lacke', ele: 1702, ...at(-4480, 1400) };

export const CASTLE = { name: 'Burg Falkenruh', ...at(330, 1500) };

export const LIFT = {
  name: 'Hirschkogelbahn',
  bottom: { name: 'Hirschkogelbahn Talstation', ...at(800, 50) },
  top: { name: 'Hirschkogelbahn Bergstation', ...at(3080, 620) },
};

/** A paddle from `putIn` to `takeOut` meets the weir and crosses the lake. */
export const RIVER = {
  name: 'Tarnach',
  putIn: { name: 'Kanueinstieg Erlenau', ...at(-2300, -2400) },
  weir: { name: 'Sägewehr', ...at(-600, -950) },
  takeOut: { name: 'Floßlände', ...at(3400, 4850) },
};
