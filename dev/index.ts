import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createNativeServices, nativeComponents } from '../src/services/native/nativeServices';
import { createFakeBilling } from './fakeBilling';

const nativeServices = createNativeServices();
// The native billing adapter connects on first use, so replacing it prevents all store access.
const billing = createFakeBilling({ clock: nativeServices.clock, mode: 'succeed', activePlanId: null });
const services = { ...nativeServices, billing };

registerRootComponent(() => createElement(App, { services, nativeComponents }));
