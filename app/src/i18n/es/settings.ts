export const settings = {
  sections: {
    subscription: 'Suscripción',
    health: 'Tu salud',
    preferences: 'Preferencias',
    data: 'Tus datos',
    information: 'Información',
  },
  subscription: {
    active: {
      title: 'Suscripción activa',
      message: 'Tienes escaneos ilimitados, alertas, búsqueda y asistente.',
    },
    unconfirmed: {
      title: 'Suscripción sin confirmar',
      message: 'Conéctate, revisa la fecha de tu teléfono y toca «Restaurar compras».',
    },
    freeScanLeft: {
      title: 'Plan gratis',
      message: 'Te queda un escaneo. Suscríbete para escanear sin límite.',
    },
    freeScanUsed: {
      title: 'Plan gratis',
      message: 'Ya usaste tu escaneo. Suscríbete para escanear sin límite.',
    },
  },
  manageSubscription: 'Administrar o cancelar',
  linkFailed: 'No pudimos abrir el enlace.',
  profile: {
    empty: 'Alergias, dietas y salud',
    active_one: '{{count}} alerta activa',
    active_other: '{{count}} alertas activas',
  },
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  sound: 'Sonido al escanear',
  language: 'Idioma',
  languages: { system: 'El del teléfono', es: 'Español', en: 'English' },
  shareProfile: {
    title: 'Compartir mi perfil con el asistente',
    description: 'Envía tus datos de salud al servicio de IA con cada pregunta. Es opcional.',
  },
  deletion: {
    action: 'Borrar todos mis datos',
    title: '¿Borrar todos tus datos?',
    message:
      'Se borran de este teléfono tu historial, favoritos, perfil de salud, chats, borradores e imágenes. No se puede deshacer.\n\nTu suscripción y los productos que publicaste se conservan. El escaneo gratis no se repone.',
    confirm: 'Borrar todo',
    done: 'Borramos tus datos de este teléfono.',
    filesRemain: 'Borramos tus datos, pero quedaron algunas imágenes.',
  },
};
