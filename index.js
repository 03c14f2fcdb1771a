import { registerRootComponent } from 'expo';
import { phoneDrivers } from './drivers';
import { createServices } from './shell/createServices';
import Shell from './shell/Shell';

const services = createServices(phoneDrivers);

registerRootComponent(() => <Shell services={services} />);
