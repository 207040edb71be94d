export const scanner = {
  aim: 'Apunta al código de barras',
  hint: '¿No lo lee? Aléjate un poco, prende la linterna o escribe el código.',
  torchOn: 'Prender la linterna',
  torchOff: 'Apagar la linterna',
  freeScans_one: '{{count}} escaneo gratis',
  freeScans_other: '{{count}} escaneos gratis',
  subscribe: 'Escanea sin límite',
  manualEntry: 'Escribe el código',
  submitCode: 'Buscar el código',
  errors: {
    invalidCharacters: 'El código lleva solo números.',
    invalidLength: 'El código tiene 8, 12 o 13 números. Escríbelos todos, también los de los extremos.',
    invalidCheckDigit: 'Algún número no cuadra con el dígito de control. Revisa el código.',
  },
  camera: {
    undecided: {
      title: 'Escanea con tu cámara',
      message:
        'La usamos para leer el código de barras. Al escanear no se guarda ni se envía ninguna imagen.',
      action: 'Continuar',
    },
    denied: {
      title: 'La cámara está desactivada',
      message: 'Dale permiso a Pilas en los ajustes del teléfono, o escribe el código aquí abajo.',
      action: 'Abrir ajustes',
    },
    failed: {
      title: 'No pudimos abrir la cámara',
      message: 'Puede que otra app la esté usando. También puedes escribir el código aquí abajo.',
      action: 'Reintentar',
    },
  },
};
