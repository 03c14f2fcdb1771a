// Writes guidance's beeps into assets/sounds/. Run it after changing a tune: node dev/tools/sounds.mjs
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 16_000;
const LOUDNESS = 0.6 * 2 ** 15;
const FADE_S = 0.01;

/** Each note is `[hertz, seconds]`. Good news rises and bad news falls, so no words are needed. */
// prettier-ignore
const TUNES = {
  turn: [[1047, 0.14]],
  hazard: [[1397, 0.07], [0, 0.05], [1397, 0.07], [0, 0.05], [1397, 0.07]],
  offRoute: [[659, 0.18], [440, 0.34]],
  onRoute: [[587, 0.12], [880, 0.2]],
  arrived: [[523, 0.11], [659, 0.11], [784, 0.11], [1047, 0.28]],
  silence: [[0, 0.5]],
};

function samplesOf([hertz, seconds]) {
  return Array.from({ length: seconds * SAMPLE_RATE }, (_, i) => {
    const timeS = i / SAMPLE_RATE;
    const envelope = Math.min(timeS / FADE_S, (seconds - timeS) / (3 * FADE_S), 1);
    return LOUDNESS * envelope * Math.sin(2 * Math.PI * hertz * timeS);
  });
}

function chunk(name, ...parts) {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), Buffer.from(Uint32Array.of(body.length).buffer), body]);
}

/** PCM, one channel, the sample rate, bytes a second, bytes a sample, and bits a sample. */
const FORMAT = Uint16Array.of(1, 1, SAMPLE_RATE, 0, 2 * SAMPLE_RATE, 0, 2, 16);

for (const [name, notes] of Object.entries(TUNES)) {
  const format = chunk('fmt ', Buffer.from(FORMAT.buffer));
  const data = chunk('data', Buffer.from(Int16Array.from(notes.flatMap(samplesOf)).buffer));
  const file = new URL(`../../assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(file, chunk('RIFF', Buffer.from('WAVE'), format, data));
}
