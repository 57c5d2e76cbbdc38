import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './AppRoot';
import { createDeviceServices } from './services/device/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
