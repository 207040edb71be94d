import { prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Makes expo-camera decode with the bundled WebAssembly file. By default it downloads one from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
