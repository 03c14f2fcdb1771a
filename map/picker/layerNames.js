export const LAYER_NAMES = {
  outdoor: 'Outdoor',
  topographic: 'Topographic',
  cycling: 'Cycling',
  satellite: 'Satellite',
  vector: 'Vector',
  roads: 'Roads and labels',
  slope: 'Slope angle',
  traffic: 'Traffic',
  pois: 'Points of interest',
  photos: 'Photos',
};
