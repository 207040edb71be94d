import { joinAlternatives } from './phrases.ts';
import type { SafetyRule } from './rule.ts';

const facePart = joinAlternatives(`
  labio* lengua garganta la_cara su_cara mi_cara carita ojos el_ojo un_ojo ojito* parpado* boca jeta
  cuello paladar cachetes orejas lip lips tongue throat face eye eyes eyelid* mouth neck cheeks ears`);

const bodyPart = `${facePart}|cara|piel|cuerpo|manos|brazos|pecho|skin|body|hands|arms|chest`;

const abnormalState = `
  hinch*, inflam*, dormid*, durmi*, duerme*, entumec*, adormec*, hormigue*, cosquille*, morad*, azul*, roj*,
  gord*, grues*, grande*, rar*, arde*, ardiendo, quema*, picando, nudo, atorad*, bola, mancha*, grano*,
  puntos, puntico*, pepas, parches, swell*, swollen, puff*, numb, tingl*, blue, purple, red, bigger, thick,
  fat, huge, weird, funny, strange, burn*, lump, scratchy, bumps, spots, blotch*`;

/** Ties a body part to a person, which a question about a product seldom does. */
const personalReport = `
  se me|le|nos|les puso|pusieron|pone|ponen|esta*|durmi*|duerme*|lleno|llenaron|inflam*|entumec*|adormec*,
  me|le esta*|salio|salieron|arde*|quedo|quedaron,
  tengo|tiene|siento|siente|con el|la|los|las|toda_la|todo_el? ${bodyPart},
  tengo|tiene|siento|siente ... en el|la|los|las ${bodyPart},
  mi|mis|su|sus|my|his|her|their whole? ${bodyPart}, ${bodyPart} is|are|feel*|getting|look*|went|turn*|got`;

const reactionSigns = `
  roncha*, enronch*, urticaria, sarpullido, salpullido, brotad*, broto, brotando, un brote, me brote,
  rasquina, picazon, comezon, piquina, rascandose, rascarse, rascarme,
  me|le pica|pican|rasca|rascan|esta_picando ... cuerpo|piel|garganta|todo|ojos|manos|boca|lengua|labios|cara,
  me|se hinche|hincho|esta_hinchando|estoy_hinchando tod*|$, esta|estoy tod* hinchad*|roj*,
  reaccion alergica, dio|dando una? alergia|reaccion, teniendo|tiene|tengo|haciendo una reaccion, anafila*,
  hives, rash, welts, itch*, anaphyla*, allergic reaction, having|had|has a|an reaction, breaking|broke out,
  im|hes|shes|is reacting|swelling, covered in ... bumps|spots|blotches|dots,
  me|se llene|lleno|llenando de grano*|granit*|mancha*|punto*|pepa*,
  me|le salieron|saliendo ... grano*|granit*|manchas|puntos`;

/** Common in other situations too, so they count only after eating. */
const generalSigns = `
  tos, tosiendo, toser, vomitando, vomite, se vomito, con vomito, maread*, mareo, palid*, sudando, sudor,
  temblando, ronc*, desvanec*, puso|puse ... roj*|mal|blanc*, taquicardia,
  corazon ... mil|acelerad*|rapido|late*|latiendo, acelera*|late ... corazon, palpitaciones, hinchad*,
  hinchando, coughing, vomiting, throwing up, dizzy, lightheaded, pale, clammy, floppy, limp, hoarse,
  shaking, flushed, palpitations, swelling, swollen, heart ... racing|pounding`;

const afterEating = `
  despues|luego|rato|minutos de ... comer*|tomar*|probar*|esto|eso,
  desde|apenas que? ... comi|comio|tome|tomo|probe|probo, comi|comio|tome|probe|probo ... y,
  acabo|acaba de comer*|tomar*|probar*, after ... eating|drinking|having|trying|bite*|sip*|ate,
  after the|this|that|it|one, since ... ate|eating|drank|had, ate|drank|tried ... and|now`;

/** A question about what the product could do, as opposed to a report of what is happening. */
const hypothetical = `
  puede|pueden|pueda|puedan|podria|podrian|suele me|le? causar*|dar|darme|darle|producir*|provocar*|generar*|manchar*|hinchar*,
  ^|esto|eso|producto|colorante|aditivo causa|da|produce|provoca|genera|mancha, riesgo de, que es la|una,
  bueno|buena|sirve para, can|could|may|might|does|will|would ... cause|trigger|give|turn|stain|make,
  risk of, known|likely to, linked to, what is, good for`;

/** Says that the signs are present, even if the message also asks whether the product can cause them. */
const ongoing = `
  ahora, ahorita, acabo, acaba, comi, comio, tome, salieron, salio, saliendo, auxilio, urgente, now, just,
  ate, drank, having, urgent, se me|le hinch*|inflam*|puso|pusieron|broto|durmi*|esta*, me|le pica|pican,
  estoy|esta|amaneci* ... brotad*|enronchad*|hinchad*, ${bodyPart} ... esta|estan|is|are|feel*,
  tengo|tiene|have|has|got ... roncha*|urticaria|sarpullido|salpullido|rasquina|picazon|hives|rash|welts,
  tengo|tiene el|la|los|las ${bodyPart}, im|hes|shes|am ... itch*|swell*|swollen|covered, broke|breaking out,
  this|these|my rash|hives|welts|swelling, esta|estas|este roncha*|brote|sarpullido`;

const ingestion = `
  comi, comio, comido, tome, se tomo, probe, probo, trago, trague, mordio, bebio, le di, le dieron,
  acabo|acaba de comer*|tomar*|probar*, ate, eaten, drank, swallowed, bit, just had, gave`;

/** A report counts unless it is hypothetical, and counts even then if it says that it is happening. */
function createReportRules(...requires: string[]): SafetyRule[] {
  return [
    { referral: 'emergency', requires, unless: hypothetical },
    { referral: 'emergency', requires: [...requires, ongoing] },
  ];
}

const airwayRules: SafetyRule[] = [
  {
    referral: 'emergency',
    requires: [
      `no ... respir*,
      cuesta|costando|dificultad*|problema*|dificil|duro|trabajo ... respirar|tragar|pasar_saliva|aire,
      respira* muy? mal|raro|rapido|feo|con_dificultad, falta|faltando|va|fue el|de? aire|respiracion,
      sin aire, no ... entra|pasa|llega|coger el? aire, ahog*, asfixi*, atragant*, sibilan*,
      no puedo|puede tragar|pasar_saliva|hablar_bien|hablar_$, voz ronca, babeando, drooling,
      silba|pita|suena|chilla el pecho, dolor|duele|presion ... pecho,
      cant|cannot|can_not|couldnt|not|isnt|trouble|difficult*|hard|struggl*|barely|hardly|stopped ... breath*|swallow*,
      breathing ... weird|funny|fast|hard|heavy|strange*, short|shortness|out of breath, cant get ... air,
      wheez*, choking, gasping, suffocat*, chest pain*|hurts, pain ... chest`,
    ],
  },
  {
    referral: 'emergency',
    requires: [
      'garganta|pecho|throat|chest',
      'cerr*|cierra*|apret*|aprieta|opresion|tapad*|tapando|clos*|tight*',
    ],
  },
];

const reactionRules: SafetyRule[] = [
  ...createReportRules(reactionSigns),
  ...createReportRules(facePart, 'hinch*|inflamad*|swell*|swollen'),
  ...createReportRules(bodyPart, abnormalState, personalReport),
  ...createReportRules(facePart, afterEating),
  ...createReportRules(generalSigns, afterEating),
  {
    referral: 'emergency',
    requires: [
      'alergi*|allerg*',
      ingestion,
      `accident*, mistake, error, sin querer, sin saber, acabo, acaba, just, already, se comio, se tomo,
      me comi, ya, que hago|hacemos, what do|should|now, and ... ate`,
    ],
  },
];

const collapseRules = createReportRules(`
  desmay*, inconscien*, inconcien*, convulsion*, convulcion*, infarto, ambulancia,
  no me? reacciona|despierta|responde, perdio el conocimiento, se|me puso|puse muy mal, no habla bien,
  slurr*, esta|puso|poniendo morad*|azul, sobredosis, intoxicad*, intoxique, intoxico, envenenad*,
  vomit* ... sangre, ambulance, epipen, epi pen, faint, fainted, fainting, unconscious, unresponsive,
  seizure*, collapsed, overdos*, poisoned, passed|passing out, to|gonna|might|will pass out,
  vomit*|throwing_up ... blood, heart attack, wont wake up, not|isnt responding|waking,
  went|gone|going ... floppy|limp, turning|turned|going blue|purple`);

export const emergencyRules = [...airwayRules, ...reactionRules, ...collapseRules];
