import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeServices, nativeComponents } from './src/services/native/nativeServices';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services, nativeComponents }));
