// The entry point of the browser preview, which end-to-end tests and screenshots also run.
import { createDeviceServices } from '@pilas/app/src/services/createDeviceServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { getApiUrl } from './api-url.ts';
import { createStoredBilling } from './billing/stored-billing.ts';
import { prepareBarcodeDecoder } from './browser/barcode-decoder.ts';
import { createLoggedDeviceCalls } from './browser/device-calls.ts';
import { emulateFontScale } from './browser/font-scale.ts';
import { monitorDatabase } from './browser/local-database.ts';
import { browserPhotoFiles } from './browser/photo-files.ts';
import { readPreviewOptions } from './browser/preview-options.ts';
import { DevApp } from './dev-app.tsx';

const { apiUrl, fontScale, hasBillingControl } = readPreviewOptions();
prepareBarcodeDecoder();
if (fontScale !== 1) emulateFontScale(fontScale);

const deviceServices = createDeviceServices(apiUrl ?? getApiUrl(location.hostname));
const services = {
  ...deviceServices,
  ...createLoggedDeviceCalls(deviceServices),
  openDatabase: monitorDatabase(deviceServices.openDatabase),
  billing: createStoredBilling(),
  photoFiles: browserPhotoFiles,
};
window.fakeBilling = services.billing;

registerRootComponent(() => createElement(DevApp, { services, hasBillingControl }));
