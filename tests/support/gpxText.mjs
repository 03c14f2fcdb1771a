const attributes = ({ lat, lon }) => `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
const optional = (tag, value) => (value == null ? '' : `<${tag}>${value}</${tag}>`);

function elements(tag, points) {
  const content = ({ ele, t }) => optional('ele', ele?.toFixed(1)) + optional('time', t);
  return points.map((point) => `<${tag} ${attributes(point)}>${content(point)}</${tag}>`).join('');
}

export const trk = (name, points) =>
  `<trk><name>${name}</name><trkseg>${elements('trkpt', points)}</trkseg></trk>`;
export const rte = (name, points) => `<rte><name>${name}</name>${elements('rtept', points)}</rte>`;
export const wpts = (points) => elements('wpt', points);

/** A GPX file of such parts, made without the app's own writer. */
export const gpx = (...parts) => `<?xml version="1.0"?><gpx version="1.1">${parts.join('')}</gpx>`;
