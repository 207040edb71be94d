import type { VocabularyGroup } from '../term.ts';
import { combinePhrases } from './notation.ts';

/** Words that may stand inside any phrase: "amarillo No. 5" matches "amarillo 5". */
export const optionalWords = [
  'de',
  'del',
  'la',
  'los',
  'las',
  'of',
  'no',
  'n',
  'nro',
  'numero',
  'num',
  'number',
];

const facilities = `planta, equipo, línea, línea de producción, línea de proceso, línea de empaque, instalación,
  maquinaria, máquina, fábrica, área, establecimiento, ambiente, lugar, sitio`;
const relativeClauses = `que, donde, en donde, en que, en el que, en la que, en los que, en las que, en el cual,
  en la cual, en los cuales, en las cuales, compartido, compartida, utilizado para, utilizada para`;
const processingVerbs = `procesa, procesan, elabora, elaboran, maneja, manejan, manipula, manipulan, empaca, empacan,
  envasa, envasan, fabrica, fabrican, produce, producen, utiliza, utilizan`;

export const grammar: VocabularyGroup[] = [
  { kind: 'comma', phrases: ';' },
  { kind: 'period', phrases: '.' },
  { kind: 'colon', phrases: ':' },
  { kind: 'open', phrases: '(' },
  { kind: 'close', phrases: ')' },
  { kind: 'and', phrases: 'y, e, o, u, and, or, ylo, &' },
  { kind: 'nor', phrases: 'ni, nor' },
  { kind: 'with', phrases: 'con, with' },
  {
    kind: 'link',
    phrases: `de, del, a, al, el, la, los, las, of, the, tipo, adición, contenido, ningún, ninguna, added, any,
      ingredientes de, productos, derivados`,
  },
  { kind: 'listHeader', phrases: 'ingredientes:' },
  {
    kind: 'containsMarker',
    phrases: 'contiene, contienen, contains, contém, alérgenos:, alergénicos:, allergens:',
  },
  {
    kind: 'traceMarker',
    phrases: `trazas, contener, traces, trasas, vestigios, indicios, rastros, contaminación cruzada, contacto cruzado, posible presencia,
      ${combinePhrases('no, no es, no está', 'libre de')}, not free, not suitable for,
      alérgicos a, alérgicos al, contacto con, contaminado con, no se descarta, presencia involuntaria,
      eventualmente contiene, comparte línea, comparte equipo, planta se procesa, planta también,
      ${combinePhrases('puede, pueden, podría, podrían, pudiera', 'contener, tener, haber, presentar, incluir, llegar a contener, contiene')},
      planta procesadora de, ${combinePhrases('planta, planta de producción, fábrica', 'procesa, elabora, maneja')},
      ${combinePhrases(facilities, relativeClauses)},
      ${combinePhrases('que también, también se, que también se, donde se, donde también se, que además', processingVerbs)},
      ${combinePhrases('elaborado en, fabricado en, procesado en, empacado en, envasado en', 'equipo, línea, instalaciones')},
      que procesa, procesan, también procesa, procesa productos, processes, misma línea, mismo equipo, misma planta, mismas instalaciones,
      may contain, might contain, could contain, may also contain, can contain, may be present, shared equipment, shared facility,
      ${combinePhrases('facility, facilities, equipment, plant, factory, line, bakery', 'that, which, where, with, shared, used, handling, processing')},
      same equipment, same facility, same line, also handles, that handles, contact with,
      pode conter, traços, peut contenir, può contenere, tracce, spuren`,
  },
  {
    kind: 'traceMarker',
    isDisclaimer: true,
    phrases: `no garantiza, no se garantiza, no garantizamos, no certificado, no certificada,
      ${combinePhrases('no podemos, no se puede, no es posible', 'garantizar, asegurar, descartar')},
      ${combinePhrases('no elaborado en, no fabricado en, no procesado en', 'planta, una planta, instalaciones')},
      cannot guarantee, not guarantee, not guaranteed, not certified,
      ${combinePhrases('not made, not produced, not manufactured, not processed', 'in a')}`,
  },
  { kind: 'negation', phrases: 'sin, no, non, without' },
  {
    kind: 'listNegation',
    phrases: `libre de, exento de, exenta de, no contiene, no contienen, no tiene,  free from, free of,
      does not contain, contains no`,
  },
  { kind: 'negationSuffix', phrases: 'free' },
  {
    kind: 'flavor',
    phrases: 'sabor, saborizante, saborizado, saborizada, aroma, aromatizante, aromatizado, esencia',
  },
  { kind: 'flavorSuffix', phrases: 'flavor, flavour, flavored, flavoured, flavoring, flavouring' },
  {
    kind: 'flavorQualifier',
    phrases: `natural, artificial, idéntico, idéntica, sintético, sintética, líquido, naturales y artificiales,
      artificiales y naturales, natural e idéntico, añadido, añadida, agregado, agregada, adicionado, adicionada`,
  },
  {
    // Each contains a marker, or resembles one, and is not one.
    kind: 'descriptor',
    phrases: `que contiene, que contienen, que también contienen, puede contener uno o más, may contain one or more,
      naturalmente contienen, cuales contienen, that contain, containing, siguientes alérgenos, otros alérgenos,
      de alérgenos, sus derivados, apto para celíacos, following allergens, free range, free flowing, cage free, libre pastoreo, minerales traza,
      elementos traza, trace minerals, sem glúten, não contém glúten, sem lactose, sans gluten, senza glutine,
      cero lactosa, 0 lactosa, 0 gluten, glutenfree`,
  },
  {
    kind: 'noticeMarker',
    phrases: `consérvese, conservar, conserve, conservación, manténgase, mantener, mantenga, almacenar, almacénese,
      almacene, almacenamiento, refrigérese, refrigerar, refrigere, consúmase, consumir, consuma, agítese, agitar, agite,
      después de abierto, una vez abierto, luego de abierto, lote, fecha, vence, vencimiento, peso neto, contenido neto,
      ${combinePhrases('fabricado, elaborado, producido, importado, distribuido, empacado, envasado, comercializado', 'por, para')},
      hecho en, industria colombiana, registro sanitario, notificación sanitaria, permiso sanitario, invima, rsa, nsa,
      servicio al cliente, línea de atención, www, modo de preparación, modo de empleo, modo de uso, instrucciones,
      información nutricional, tamaño de porción, tamaño de la porción, porciones por envase, valores diarios, calorías,
      grasa total, grasa saturada, grasa trans, azúcares totales, carbohidratos, no es fuente, no es una fuente, aporta, ideal para, ideal con, usos, preparación:, sugerencia, recomendaciones, acompañe, agregue,
      mezcle, disuelva, sirva, listo para, información nutrimental, contenido energético, cont net, marca registrada,
      s.a.s, ltda, industrias, industrias lácteas, deposite,
      keep refrigerated, store in, best before, distributed by, manufactured by, nutrition facts, serving size,
      total fat, saturated fat, trans fat, calories`,
  },
];
