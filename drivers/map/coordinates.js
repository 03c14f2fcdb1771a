export const fromPlace = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const fromLine = (line) => line.map(([longitude, latitude]) => ({ latitude, longitude }));

export const placeAt = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

export const fromCamera = ({ center, zoom, headingDeg = 0 }) => ({
  center: fromPlace(center),
  heading: headingDeg,
  pitch: 0,
  ...(zoom != null && { zoom }),
});
