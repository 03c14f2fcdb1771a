/** How each kind of saved line is named and pictured. */
export const KIND_LOOKS = {
  routes: {
    noun: 'route',
    title: 'Route',
    icon: 'material:route',
    howToGetOne: 'Plan one on the map, or import a GPX file.',
  },
  tracks: {
    noun: 'track',
    title: 'Track',
    icon: 'footsteps',
    howToGetOne: 'Record one on the map, or import a GPX file.',
  },
};
