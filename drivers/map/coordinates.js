export const fromPlace = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const fromLine = (line) => line.map(([longitude, latitude]) => ({ latitude, longitude }));

export const placeAt = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
