// The entry point on a phone. The browser preview starts at index.web.ts.
import 'expo-sqlite/localStorage/install';
import { createDeviceServices } from '@pilas/app/src/services/createDeviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { getApiUrl } from './api-url.ts';
import { createStoredBilling } from './billing/stored-billing.ts';
import { DevApp } from './dev-app.tsx';

const expoHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const services = { ...createDeviceServices(getApiUrl(expoHostname)), billing: createStoredBilling() };

registerRootComponent(() => createElement(DevApp, { services, hasBillingControl: true }));
