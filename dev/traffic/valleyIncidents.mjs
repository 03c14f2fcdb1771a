// Made-up incidents on the practice valley's roads. Each lies on the drive between its two places,
// or, as a spot, where that drive begins.
import { at } from '../valley/frame.mjs';

export const VALLEY_INCIDENTS = {
  /** On the way from Tarnau to Oberweißach, and not on the way back. */
  jam: {
    kind: 'jam',
    title: 'Traffic jam',
    road: 'B 321',
    remarks: ['Cattle are being driven home, and cars queue towards Oberweißach.'],
    delayS: 360,
    between: [at(-1000, -900), at(-1700, -1500)],
  },
  /** On the way from Oberweißach to Tarnau, and not on the way there. */
  accident: {
    kind: 'accident',
    title: 'Accident',
    road: 'B 321',
    remarks: ['A hay trailer has tipped over in the lane towards Tarnau.'],
    delayS: 120,
    between: [at(-2500, -2200), at(-2400, -2110)],
    isSpot: true,
  },
  roadworks: {
    kind: 'roadworks',
    title: 'Roadworks',
    road: 'Lärchtalstraße',
    remarks: ['The surface is being renewed, with one lane open.'],
    delayS: 180,
    isBothWays: true,
    between: [at(1500, -560), at(2100, -970)],
  },
  hazard: {
    kind: 'hazard',
    title: 'Obstruction',
    road: 'B 321',
    remarks: ['Stones have fallen on the road beside the lake.'],
    isBothWays: true,
    between: [at(720, 2100), at(760, 2200)],
    isSpot: true,
  },
  closure: {
    kind: 'closure',
    title: 'Road closed',
    road: 'Seestraße',
    remarks: ['The shore road is closed for the lake festival.'],
    isBothWays: true,
    between: [at(1800, 1570), at(2400, 2450)],
  },
};
