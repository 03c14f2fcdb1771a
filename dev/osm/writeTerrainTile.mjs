import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ARC_SECONDS_PER_DEGREE = 3600;
const VOID = -32768;

/**
 * Writes one degree of terrain as an SRTM `.hgt` file, such as `N47E011.hgt`.
 * @param {string} folder It is made if it is missing.
 * @param {{west: number, south: number, arcSeconds?: 1 | 3}} tile Whole degrees.
 * @param {(lon: number, lat: number) => number | null} heightAt Metres, or null for a void.
 * @returns {string} The file's path.
 */
export function writeTerrainTile(folder, { west, south, arcSeconds = 3 }, heightAt) {
  const steps = ARC_SECONDS_PER_DEGREE / arcSeconds;
  const samples = new DataView(new ArrayBuffer((steps + 1) ** 2 * Int16Array.BYTES_PER_ELEMENT));
  let offset = 0;
  for (let row = 0; row <= steps; row++) {
    for (let column = 0; column <= steps; column++) {
      const height = heightAt(west + column / steps, south + 1 - row / steps);
      samples.setInt16(offset, Math.round(height ?? VOID));
      offset += Int16Array.BYTES_PER_ELEMENT;
    }
  }
  const file = join(folder, tileName(west, south));
  mkdirSync(folder, { recursive: true });
  writeFileSync(file, samples);
  return file;
}

function tileName(west, south) {
  const digits = (degrees, count) => String(Math.abs(degrees)).padStart(count, '0');
  return `${south < 0 ? 'S' : 'N'}${digits(south, 2)}${west < 0 ? 'W' : 'E'}${digits(west, 3)}.hgt`;
}
