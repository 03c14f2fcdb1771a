import { routeAlong } from './routeAlong';

const trackWith = (heights) => ({
  name: 'A friend’s hike',
  activity: 'hike',
  segments: [heights.map((ele, index) => ({ lat: 47 + index / 100, lon: 9, ele }))],
});

test('a track with no heights gets the ground’s, and an hour for 600 m of climb', async () => {
  const follow = (post) => routeAlong({ api: { post } }, 'tracks', trackWith([null, null]));
  const offline = await follow(() => Promise.reject(new Error('offline')));
  const online = await follow(async () => ({ heights: [1000, 1600] }));

  expect(offline.geometry.at(-1)).toEqual([9, 47.01, null]);
  expect(online.geometry.at(-1)).toEqual([9, 47.01, 1600]);
  expect((online.estTimeS - offline.estTimeS) / 3600).toBeCloseTo(1, 1);
});

test('a track keeps the heights that it has', async () => {
  const post = jest.fn();
  const route = await routeAlong({ api: { post } }, 'tracks', trackWith([500, 520]));
  expect(route.geometry.at(-1)[2]).toBe(520);
  expect(post).not.toHaveBeenCalled();
});

test('a track with more points than the server takes still gets its climb', async () => {
  const post = jest.fn(async (_, { points }) => ({ heights: points.map(([, lat]) => lat * 1000) }));
  const points = Array.from({ length: 12_001 }, (_, i) => ({ lat: i / 1e5, lon: 9 }));
  const route = await routeAlong({ api: { post } }, 'tracks', {
    activity: 'hike',
    segments: [points],
  });
  expect(post.mock.calls[0][1].points).toHaveLength(6001);
  expect(route.ascentM).toBeCloseTo(120, -1);
});
