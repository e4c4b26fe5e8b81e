import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { releaseServices } from './src/services/device/releaseServices';

const services = releaseServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
