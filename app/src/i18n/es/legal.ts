const privacy = {
  title: 'Privacidad',
  summary: 'Sin cuentas, sin publicidad y sin rastreadores. Tu historial se queda contigo.',
  sections: [
    {
      heading: 'Lo que se queda en tu teléfono',
      paragraphs: [
        'Tu historial, favoritos, perfil de salud, chats y borradores se guardan solo en tu teléfono. Las alertas se calculan ahí mismo.',
        'Puedes eliminarlos en Ajustes, con «Borrar todos mis datos». Se conservan tus preferencias, el identificador de instalación, los conteos del escaneo gratis y de los mensajes del día y el estado de tu suscripción.',
      ],
    },
    {
      heading: 'Cuando escaneas o buscas',
      paragraphs: [
        'La cámara lee el código en tu teléfono. A nuestro servidor llegan el código o lo que buscas, tu dirección IP y un identificador aleatorio de esta instalación.',
        'No guardamos ni registramos quién consultó qué. La dirección IP solo se usa para frenar abusos.',
      ],
    },
    {
      heading: 'Cuando agregas un producto',
      paragraphs: [
        'Con tu permiso, enviamos las tres fotos a un servicio externo de inteligencia artificial (IA) que lee la etiqueta. Antes les quitamos la ubicación y los demás metadatos.',
        'Los datos del producto y la foto del frente quedan públicos. Las otras dos fotos quedan para quienes moderan. Evita que salgan personas o documentos.',
        'Guardamos las fotos y los datos junto con tu identificador de instalación, que también sirve para contar tus aportes del día y bloquear abusos. Si no terminas el envío, los borramos después de unos 7 días. Si un moderador los rechaza, borramos las fotos.',
      ],
    },
    {
      heading: 'Cuando usas el asistente',
      paragraphs: [
        'Tu pregunta, los últimos mensajes del chat y los datos del producto van a un servicio externo de IA, sin tu identificador. Nuestro servidor no guarda la conversación: solo cuenta los mensajes del día por instalación y por una huella de la dirección IP, y borra esos conteos al día siguiente.',
        'Tu perfil de salud es un dato sensible y no tienes que compartirlo. Solo se envía si activas esa opción, y puedes apagarla en Ajustes cuando quieras.',
        'Los servicios de IA pueden estar fuera de Colombia y tienen sus propios plazos de conservación.',
      ],
    },
    {
      heading: 'Cuando reportas un error',
      paragraphs: [
        'Guardamos el código del producto, el motivo, tu nota y, si reportas al asistente, esa respuesta. El reporte no lleva tu identificador ni tu dirección IP.',
      ],
    },
    {
      heading: 'Apple y Google',
      paragraphs: [
        'La tienda de tu teléfono procesa los pagos. Pilas no ve tu tarjeta ni tu nombre.',
        'En Android, los códigos se leen con ML Kit, de Google, que puede enviarle a Google datos de diagnóstico y de uso.',
        'En iPhone, las copias de seguridad de iCloud o del computador pueden incluir los datos de Pilas, también tu historial, tu perfil, tus chats y tus borradores con sus fotos. Puedes excluir a Pilas en los ajustes de iCloud. En Android, las copias de seguridad de Pilas están desactivadas.',
      ],
    },
    {
      heading: 'Tus derechos',
      paragraphs: [
        'Según la Ley 1581 de 2012, puedes conocer, actualizar, rectificar y suprimir tus datos personales, pedir prueba de tu autorización, saber cómo se han usado y revocarla, sin costo.',
        'Para los datos de tus aportes, usa el contacto de la ficha de Pilas en la tienda e incluye el identificador que ves en «Acerca de Pilas». Si no te atendemos, puedes acudir a la Superintendencia de Industria y Comercio.',
      ],
    },
  ],
};

const terms = {
  title: 'Términos de uso',
  summary: 'Lo que puedes esperar de Pilas y lo que esperamos de ti.',
  sections: [
    {
      heading: 'El servicio',
      paragraphs: [
        'Pilas da información sobre alimentos empacados. Al usarla aceptas estos términos.',
        'El primer escaneo es gratis. Volver a abrir tu historial y agregar productos también.',
      ],
    },
    {
      heading: 'La suscripción',
      paragraphs: [
        'Incluye escaneos ilimitados, alertas personales, búsqueda y hasta 40 mensajes al día con el asistente.',
        'Puede ser mensual o anual. Ves el precio antes de confirmar, y se cobra a tu cuenta de la tienda. Se renueva automáticamente por el mismo periodo hasta que la canceles.',
        'Pilas confirma tu suscripción con la tienda. Si no lo logra durante más de 7 días, pausa los beneficios hasta poder confirmarla.',
      ],
    },
    {
      heading: 'Cancelar y pedir un reembolso',
      paragraphs: [
        'Cancela en la tienda, desde «Administrar o cancelar» en Ajustes, al menos 24 horas antes de la renovación. Conservas los beneficios hasta el final del periodo pagado.',
        'Desinstalar Pilas o borrar tus datos no cancela la suscripción. Los reembolsos se piden a la tienda.',
        'Al terminar la suscripción, tu historial y tu perfil se conservan, pero las alertas se apagan.',
      ],
    },
    {
      heading: 'Tus aportes',
      paragraphs: [
        'Envía solo fotos tomadas por ti y datos fieles a la etiqueta. Al enviarlos, nos autorizas a guardarlos y a publicar los datos y la foto del frente para todos.',
        'Podemos corregir o retirar un aporte, y bloquear los aportes de una instalación que abuse del servicio.',
      ],
    },
    {
      heading: 'Los datos y sus límites',
      paragraphs: [
        'Los datos vienen de Open Food Facts, bajo la licencia ODbL, y de la comunidad. Pueden estar incompletos, desactualizados o errados, y el servicio puede interrumpirse.',
        'Pilas no da consejo médico. Las marcas pertenecen a sus dueños.',
        'Nada de lo anterior limita tus derechos como consumidor según la ley colombiana.',
      ],
    },
  ],
};

const disclaimer = {
  title: 'Aviso de salud',
  summary: 'Pilas es informativa y no reemplaza el consejo de un médico o nutricionista.',
  sections: [
    {
      heading: 'Si tienes una alergia',
      paragraphs: [
        'Lee siempre el empaque. Las recetas cambian y nuestros datos pueden tener errores, así que la falta de una alerta no garantiza que puedas consumir un producto.',
        'Si tienes una reacción grave, llama a la línea de emergencias 123.',
      ],
    },
    {
      heading: 'El puntaje y los sellos',
      paragraphs: [
        'El puntaje es nuestra lectura de la etiqueta. No conoce tus porciones, el resto de tu dieta ni tu estado de salud. El riesgo de cada aditivo también es nuestra interpretación de la evidencia pública.',
        'Calculamos los sellos con los datos que tenemos, y pueden diferir de los del empaque. Pilas no representa al Ministerio de Salud ni al Invima.',
      ],
    },
    {
      heading: 'La inteligencia artificial',
      paragraphs: [
        'El asistente y la lectura de etiquetas usan IA y pueden equivocarse. Consulta a un profesional antes de cambiar tu dieta o un tratamiento, sobre todo en el embarazo, en la infancia o si tienes una enfermedad.',
      ],
    },
  ],
};

const about = {
  title: 'Acerca de Pilas',
  version: 'Versión {{version}}',
  creditsTitle: 'Créditos y licencias',
  credits: {
    openFoodFacts: 'Pilas contiene datos de productos de Open Food Facts y sus colaboradores.',
    odbl: 'Los datos de Open Food Facts están disponibles bajo la licencia ODbL 1.0.',
    fredoka: 'Tipografía de The Fredoka Project Authors, con licencia SIL Open Font 1.1.',
    ionicons: 'Íconos de Ionic, con licencia MIT.',
  },
  installId: {
    title: 'Identificador de instalación',
    description: 'Es aleatorio. Solo lo necesitas para una solicitud sobre tus aportes.',
  },
};

export const legal = { privacy, terms, disclaimer, about };
