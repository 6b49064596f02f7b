import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { createDevServices } from './client/devServices';

const services = createDevServices();
if (services) registerRootComponent(() => createElement(App, { services }));
