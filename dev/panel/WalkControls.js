import { readGpx } from '@tarnway/core/gpx/readGpx';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { trackLines } from '@tarnway/core/tracks/trackLines';
import { useState } from 'react';
import { useStore } from 'zustand';
import { devices } from '../devices';
import Choice from './Choice';

const { gps, walker } = devices;
const PACE_CHOICES = {
  speedMs: {
    label: 'Speed',
    choices: [
      [1.4, 'Walk, 5 km/h'],
      [3, 'Run, 11 km/h'],
      [5, 'Ride, 18 km/h'],
      [14, 'Drive, 50 km/h'],
    ],
  },
  timeFactor: { label: 'Time', choices: [1, 3, 10, 60].map((factor) => [factor, `× ${factor}`]) },
  noiseM: { label: 'Noise', choices: [0, 3, 10, 30].map((metres) => [metres, `${metres} m`]) },
};

/** The guided route, the planner's, which is the server's latest answer, and the saved ones. */
function routesOf({ guide, queries, routes }) {
  const guided = guide.store.getState().route;
  const answers = queries.getQueryCache().findAll({ queryKey: ['route'], type: 'active' });
  const planned = answers.find((query) => query.state.data)?.state.data;
  const saved = [...routes.store.getState().records.values()];
  return [
    ...(guided ? [{ name: 'The guided route', open: async () => guided }] : []),
    ...(planned ? [{ name: 'The planned route', open: async () => planned }] : []),
    ...saved.map(({ id, name }) => ({ name, open: () => routes.open(id) })),
  ];
}

async function lineOfFile(file) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const { tracks, routes } = await runInSlices(readGpx(bytes, file.name));
  if (tracks.length + routes.length === 0) throw new Error('This file has no track or route.');
  return tracks.length > 0 ? trackLines(tracks[0].segments).flat() : routes[0].geometry;
}

export default function WalkControls({ appServices }) {
  const { isBusy, ...pace } = useStore(walker.store);
  const [routes, setRoutes] = useState([]);
  const [course, setCourse] = useState({ name: 'Choose a route or a file', line: null });

  function goToStart(name, line) {
    const [lon, lat, ele = null] = line[0];
    walker.stop();
    gps.setState({ place: { lat, lon, ele } });
    setCourse({ name, line });
  }

  async function handleRoute(event) {
    const { name, open } = routes[event.target.value];
    goToStart(name, (await open()).geometry);
  }

  async function handleFile(event) {
    const [file] = event.target.files;
    try {
      if (file) goToStart(file.name, await lineOfFile(file));
    } catch (error) {
      setCourse({ name: error.message, line: null });
    }
  }

  const listRoutes = () => setRoutes(routesOf(appServices()));

  return (
    <section onPointerEnter={listRoutes} onFocus={listRoutes}>
      <h2>Walk</h2>
      <label>
        Route
        <select value="" onChange={handleRoute}>
          <option value="">{routes.length > 0 ? 'Choose…' : 'Plan one first'}</option>
          {routes.map(({ name }, index) => (
            <option key={index} value={index}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label>
        GPX file
        <input type="file" accept=".gpx" onChange={handleFile} />
      </label>
      {Object.entries(PACE_CHOICES).map(([field, menu]) => (
        <Choice
          key={field}
          {...menu}
          value={pace[field]}
          onChange={(chosen) => walker.store.setState({ [field]: chosen })}
        />
      ))}
      <p>
        {course.name}
        {course.line && (
          <button onClick={isBusy ? walker.stop : () => walker.walk(course.line)}>
            {isBusy ? 'Stop walking' : 'Walk'}
          </button>
        )}
      </p>
    </section>
  );
}
