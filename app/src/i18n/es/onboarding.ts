export const onboarding = {
  next: 'Siguiente',
  skip: 'Saltar',
  accept: 'Entiendo',
  progress: 'Página {{page}} de {{pageCount}}',
  readPrivacy: 'Cómo cuidamos tus datos',
  pages: {
    scan: {
      title: 'Pilas con lo que comes',
      message: 'Apunta la cámara al código de barras y descubre en segundos qué trae cada producto.',
    },
    score: {
      title: 'Un puntaje y sus sellos',
      message: 'Calificamos de 0 a 100 y calculamos los sellos de advertencia que se usan en Colombia.',
    },
    privacy: {
      title: 'Lo tuyo se queda contigo',
      message:
        'Sin cuentas y sin publicidad. Tu historial y tu perfil de salud se guardan solo en tu teléfono.',
    },
    disclaimer: {
      title: 'Antes de empezar',
      message:
        'Pilas es informativa y no reemplaza el consejo de un médico o nutricionista. Los datos pueden tener errores: si tienes una alergia, lee siempre el empaque.',
    },
  },
};
