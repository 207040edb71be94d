import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { unavailableBilling } from './src/services/unavailableBilling';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the API's address and build again.");

const services = { ...createDeviceServices(apiUrl), billing: unavailableBilling };

registerRootComponent(() => createElement(App, { services }));
