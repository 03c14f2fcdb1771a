import { answerThrough } from '../tests/support/guidedWalks.mjs';
import { routeInReverse } from './routeInReverse';

const RIDE = { ...answerThrough('0,0 500,0'), activity: 'cycle' };
const ROUND_THE_BLOCK = answerThrough('500,0 500,90 0,90 0,0');

async function turnRound(route, post = async () => ROUND_THE_BLOCK) {
  const [api, notices] = [{ post: jest.fn(post) }, { warn: jest.fn() }];
  const { geometry } = await routeInReverse({ api, notices }, route);
  return {
    geometry,
    request: api.post.mock.lastCall?.[1],
    warning: notices.warn.mock.lastCall?.[0],
  };
}

test('a planned ride is planned again from its other end, with its straight legs', async () => {
  const [a, b, c] = [1, 2, 3].map((lat) => ({ lat, lon: 9 }));
  expect(await turnRound({ ...RIDE, waypoints: [a, { ...b, straight: true }, c] })).toEqual({
    geometry: ROUND_THE_BLOCK.geometry,
    request: { activity: 'cycle', waypoints: [c, b, { ...a, straight: true }] },
  });
});

test('an imported ride, or one with no router or no way back, keeps its line and warns', async () => {
  const unrouted = { ...ROUND_THE_BLOCK, legs: [{ unrouted: 'noConnection' }] };
  for (const outcome of [
    await turnRound({ ...RIDE, steps: undefined }),
    await turnRound(RIDE, () => Promise.reject(new Error('offline'))),
    await turnRound(RIDE, async () => unrouted),
  ]) {
    expect(outcome.geometry).toEqual([...RIDE.geometry].reverse());
    expect(outcome.warning).toMatch(/against one-way streets/);
  }
});

test('a hike is simply turned round', async () => {
  const geometry = [...RIDE.geometry].reverse();
  expect(await turnRound({ ...RIDE, activity: 'hike' })).toEqual({ geometry });
});
