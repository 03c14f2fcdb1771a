import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

/** @typedef {keyof typeof FACES} Face */
const FACES = {
  regular: '400Regular',
  medium: '500Medium',
  bold: '700Bold',
  italic: '500Medium_Italic',
};

const require = createRequire(import.meta.url);

export const familyOf = (face) => `Tarnway ${face}`;

export function registerFonts() {
  for (const [face, cut] of Object.entries(FACES)) {
    if (GlobalFonts.has(familyOf(face))) continue;
    const file = require.resolve(`@expo-google-fonts/noto-sans/${cut}/NotoSans_${cut}.ttf`);
    GlobalFonts.registerFromPath(file, familyOf(face));
  }
}
