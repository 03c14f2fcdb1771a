import { devices } from '../devices';

const { car } = devices;

/** @type {import('../../drivers/carLink').CarLinkDriver} */
export const carLink = {
  listen(onEvent) {
    car.listen(onEvent);
    window.addEventListener('pagehide', () => car.listen(null));
  },
  send: car.take,
};
