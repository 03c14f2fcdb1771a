/** The least that makes a region: a RegionPlan with one village and its street. */
export const VILLAGE = {
  bbox: [9.4, 47.4, 9.6, 47.6],
  draw(sketch) {
    sketch.node([9.5, 47.5], { place: 'village', name: 'Oberau' });
    sketch.way(
      [
        [9.49, 47.5],
        [9.51, 47.5],
      ],
      { highway: 'residential', name: 'Dorfstraße' },
    );
  },
};
