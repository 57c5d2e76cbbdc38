import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './AppRoot';
import { createDevicePushGateway } from './services/device/devicePushGateway';
import { createDeviceServices } from './services/device/deviceServices';

const services = createDeviceServices(createDevicePushGateway());

registerRootComponent(() => createElement(AppRoot, { services }));
