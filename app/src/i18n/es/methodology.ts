export const methodology = {
  score: {
    title: 'El puntaje',
    introduction:
      'Todo producto empieza con 100 puntos. Le restamos y le sumamos en proporción a lo que trae en 100 g o 100 ml, y el resultado queda entre 0 y 100.',
    upTo: 'hasta {{points}}',
    linear: 'Llega al máximo con {{amount}}.',
    sugars: 'Llega al máximo con {{amount}}, o con {{liquidAmount}} en bebidas.',
    additives: '{{high}} puntos por cada uno de riesgo alto y {{moderate}} por cada uno de riesgo moderado.',
    seals: '{{points}} puntos por cada sello.',
    rounding:
      'Redondeamos una sola vez, al final: por eso los puntos que ves en un producto pueden no dar la suma exacta.',
  },
  ratings: {
    title: 'Las cuatro calificaciones',
    range: '{{min}} a {{max}}',
    note: 'La fórmula es de Pilas y no es una calificación oficial. Un producto con sellos puede quedar como «Bueno» o «Excelente»: por eso siempre ves los dos juntos.',
  },
  withheld: {
    title: 'Cuándo no damos un puntaje firme',
    incomplete:
      'Faltan las calorías, el sodio, los azúcares o la grasa saturada. Contarlos como cero inflaría el puntaje.',
    provisional: 'No hay una lista de ingredientes legible, así que pueden faltar aditivos y edulcorantes.',
    notRated:
      'Sal, azúcar, panela, miel, bebidas alcohólicas y fórmula infantil. La fórmula confundiría: la sal saldría excelente.',
  },
  seals: {
    title: 'Los sellos de advertencia',
    introduction:
      'Los define la Resolución 810 de 2021, modificada por la 2492 de 2022. Los calculamos con los datos de la etiqueta, así que pueden ser distintos de los del empaque.',
    sodium:
      'Desde {{perKcal}} mg por kcal, o desde {{solid}} mg en 100 g de un sólido. En bebidas sin calorías (hasta {{energy}} kcal), desde {{liquid}} mg en 100 ml.',
    sugars:
      'Desde el {{percent}} % de las calorías. Usamos los azúcares añadidos; si no los tenemos, los totales.',
    fat: 'Desde el {{percent}} % de las calorías.',
    sweeteners: 'Con cualquier edulcorante, incluidos la estevia y los polioles.',
    unknown: 'Si falta un dato, ese sello queda sin confirmar y no resta puntos.',
    exemptionsTitle: 'Alimentos exentos',
    exemptions:
      'No llevan sellos la sal, la fórmula infantil, los alimentos de un solo ingrediente sin aditivos ni los mínimamente procesados, como la leche natural, los huevos, el agua y los granos secos. Solo aplicamos la exención si los ingredientes o la categoría la respaldan.',
    otherExemptions:
      'Hay otras exenciones que no aplicamos, como las de alimentos artesanales y bebidas para deportistas.',
    uncheckedTitle: 'Límites sin cotejar con el texto oficial',
    unchecked:
      'Coinciden con resúmenes publicados de la norma, pero no hemos revisado los artículos de la resolución.',
  },
  additives: {
    title: 'El riesgo de los aditivos',
    introduction:
      'Ninguna autoridad publica una escala así. Es nuestra propia lectura de la evidencia pública: la clasificó un modelo de IA y no la ha revisado un toxicólogo. No tiene en cuenta la cantidad, que las etiquetas no dicen.',
    high: 'Una autoridad lo retiró, dejó de considerarlo seguro o señaló un riesgo importante.',
    moderate: 'Tiene una advertencia oficial o dudas abiertas, sobre todo si se consume mucho.',
    limited: 'El consumo habitual está dentro de los límites, pero quedan preguntas abiertas.',
    none: 'Hay evidencia que respalda su uso en las dosis permitidas.',
    notAssessed: 'No tenemos evidencia. Eso no confirma ni descarta un riesgo.',
  },
  sources: {
    title: 'Fuentes',
    sealsTitle: 'Sellos',
    seals:
      'La tabla del Global Food Research Program sobre la Resolución 2492 de 2022, resúmenes de firmas de abogados colombianas y el artículo 513-6 del Estatuto Tributario.',
    additivesTitle: 'Aditivos',
    additives:
      'El Reglamento (CE) 1333/2008 y otros reglamentos de la Unión Europea, que resumen las evaluaciones de la EFSA. Citamos a la FDA, la IARC y el JECFA sin haber leído sus documentos originales.',
    productsTitle: 'Productos',
    products: 'Open Food Facts, bajo licencia ODbL, y las etiquetas que aporta la comunidad de Pilas.',
    version: 'Versión {{version}} de las reglas.',
  },
};
