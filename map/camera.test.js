import { bboxContains } from '@tarnway/core/geo/bbox';
import { cameraFitting, clearBbox, drawnBbox } from './camera';

const frame = { width: 390, height: 788, padding: { top: 120, right: 0, bottom: 230, left: 0 } };

test('a fitted box lies between the chrome, and fills most of one side', () => {
  const clear = clearBbox(cameraFitting([9.5, 47, 9.51, 47.1], frame), frame);
  expect(bboxContains(clear, { lat: 47, lon: 9.5 })).toBe(true);
  expect(bboxContains(clear, { lat: 47.1, lon: 9.51 })).toBe(true);
  expect(clear[3] - clear[1]).toBeLessThan(0.12);
});

test('where chrome leaves no room, a box is still shown close up', () => {
  const { zoom } = cameraFitting([9.5, 47, 9.51, 47.03], { ...frame, height: 400 }, { bottom: 76 });
  expect(zoom).toBeGreaterThan(11);
});

test('a single place is not fitted infinitely close', () => {
  expect(cameraFitting([9, 47, 9, 47], frame).zoom).toBe(16);
});

test('a turned map draws a wider box than one that points north', () => {
  const camera = { center: { lat: 47, lon: 9 }, zoom: 14 };
  expect(drawnBbox({ ...camera, headingDeg: 90 }, frame)[2]).toBeGreaterThan(
    drawnBbox(camera, frame)[2],
  );
});
