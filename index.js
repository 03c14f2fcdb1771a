/* global require */
import { registerRootComponent } from 'expo';
import { phoneDrivers } from './drivers';
import { createServices } from './shell/createServices';

const services = createServices(phoneDrivers);

registerRootComponent(function Tarnway() {
  // A launch by the GPS or by a car has no screen, and need not load any.
  const Shell = require('./shell/Shell').default;
  return <Shell services={services} />;
});
