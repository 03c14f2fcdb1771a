import { registerRootComponent } from 'expo';
import { createServices } from '../shell/createServices';
import Shell from '../shell/Shell';
import { browserDrivers } from './drivers';
import Workbench from './panel/Workbench';
import './page.css';

const WORKBENCH_FROM_WIDTH = 900;

// A wide window shows the workbench, which loads this page again in a phone-sized frame.
if (window === window.top && window.innerWidth >= WORKBENCH_FROM_WIDTH) {
  registerRootComponent(Workbench);
} else {
  const services = createServices(browserDrivers);
  // For the workbench's panel, and for looking around in the browser's console.
  window.tarnwayServices = services;
  registerRootComponent(() => <Shell services={services} />);
}
