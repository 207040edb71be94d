import type { scanner as spanish } from '../es/scanner';

export const scanner: typeof spanish = {
  aim: 'Point at the barcode',
  hint: 'Not reading? Move back a little, turn on the torch or type the code.',
  torchOn: 'Turn on the torch',
  torchOff: 'Turn off the torch',
  freeScans_one: '{{count}} free scan',
  freeScans_other: '{{count}} free scans',
  subscribe: 'Scan without limits',
  manualEntry: 'Type the code',
  submitCode: 'Look up the code',
  errors: {
    invalidCharacters: 'The code has digits only.',
    invalidLength: 'The code has 8, 12 or 13 digits. Type them all, including those at each end.',
    invalidCheckDigit: 'A digit does not match the check digit. Check the code.',
  },
  camera: {
    undecided: {
      title: 'Scan with your camera',
      message: 'We use it to read the barcode. Scanning neither stores nor sends any image.',
      action: 'Continue',
    },
    denied: {
      title: 'The camera is turned off',
      message: "Allow it for Pilas in your phone's settings, or type the code below.",
      action: 'Open Settings',
    },
    failed: {
      title: 'We could not open the camera',
      message: 'Another app may be using it. You can also type the code below.',
      action: 'Try again',
    },
  },
};
