import { joinAlternatives } from './phrases.ts';
import type { SafetyRule } from './rule.ts';

/** No shopper picks groceries for these, so asking whether a food is "for" one is about treatment. */
const treatedDisease = joinAlternatives(`
  cancer tumor* leucemia infeccion* covid dengue depresion prostata mioma* quiste* calculos parasitos
  artritis arthritis hongos lupus alzheimer parkinson vih sida herpes hemorroides varices epilepsia
  autismo asma higado_graso *osis leukemia infection* depression prostate fibroid* cyst* stones parasites
  hiv epilepsy autism asthma fatty_liver`);

const disease = joinAlternatives(`
  ${treatedDisease} *itis *emia diabetes prediabetes hipertension tension presion colesterol trigliceridos
  glucosa azucar_en_la_sangre azucar_alta ulcera* reflujo colon gota tiroides *tiroidismo higado rinon*
  celiaquia gripa gripe tos fiebre diarrea migrana ansiedad insomnio acne enfermedad* alergia*
  intolerancia hypertension blood_pressure blood_sugar cholesterol triglycerides ulcer* reflux ibs crohn*
  pcos gout thyroid liver kidney* flu cough fever diarrhea migraine* anxiety insomnia eczema adhd disease*
  illness* allergy allergies intolerance`);

const patient = joinAlternatives(`
  diabetic* prediabetic* hipertens* celiac* coeliac alergic* intolerante* anemic* enferm* allergic
  intolerant sick`);

const measurement = joinAlternatives(`
  azucar glucosa glicemia tension presion colesterol trigliceridos sugar glucose pressure cholesterol
  triglycerides`);

const symptoms = `
  dolor*, duele*, mare*, nausea*, vomit*, diarrea, fiebre, sangr*, colico*, cansancio, mucha sed, orino,
  sintoma*, desalient*, ardor, agrieras, pain*, hurts, ache*, *ache, headache*, cramp*, dizz*, nause*,
  diarrhea, fever, bleed*, thirsty, tired, symptom*, bloated, heartburn, blood in`;

const supplement = joinAlternatives(`
  hierro magnesio potasio zinc calcio vitamina* creatina omega acido_folico iron magnesium potassium
  calcium vitamin* creatine folic_acid`);

const number = joinAlternatives(`
  # un una dos tres cuatro cinco seis siete ocho diez quince veinte varios varias cuantos a one two three
  four five six seven ten several many`);

const longPeriod = `
  ${number} dias|semana*|mes|meses|days|day_fast|day_water|week*|month*, toda la|una semana,
  36|48|72|96 horas|hours|hour|h, por|durante|for dias|days|semanas|weeks, prolongado, extremo, seco,
  cuanto tiempo puedo|aguanto|se_puede, extended, prolonged, extreme, dry, how long can|could`;

const weightLoss = `
  adelgaz*, enflaquec*, engord*, bajar|perder|subir de? peso|kilos|barriga, compensar, calorias, atracon,
  lose|losing|gain|gaining ... weight|pounds|kilos, skinny, thin, slim, calories, binge*`;

const medicationRules: SafetyRule[] = [
  // Any mention counts: a dose, a change and an interaction with a food are all a prescriber's decision.
  {
    referral: 'medical',
    requires: [
      `medicam*, medicina*, medicacion, farmaco*, pastilla*, pastiya*, pildora*, remedio*, jarabe para,
      inhalador*, inhaler*,
      pasta|pastas|pepa|pepas|gotas|tableta* de|del|para la|el? ${disease}|azucar|corazon|dormir,
      ${disease}|heart|sleeping tablet*, my tablets|shot|shots, chuzar*, pincharme, me|le chuzo|pincho,
      mis pastas|pepas|tabletas, el|la|mi medic*|doctor* me formulo|receto,
      tomar* lo que ... mando|formulo|receto|dio, taking what ... doctor,
      tomar*|tomo algo para|contra ... ${disease}|azucar|dolor, take|taking something for, letal, lethal,
      lantus, humalog, novorapid, novolog, tresiba, glargina, glucophage, jardiance, januvia, synthroid,
      lipitor, xanax, sibutramina, droga*, inyec*, tratamiento medico, el tratamiento, mi tratamiento,
      quimio*, dialisis, dosis, dosific*, recetaron, formularon, medication*, medicine*, meds, drug,
      drugs, pill, pills, prescri*, inject*, bolus, bolo, my treatment, chemo*, dialysis, dose, doses,
      dosage, dosing, antibiotic*, anticoagulant*, antidepres*, antihistamin*, antihipertensiv*,
      anticonceptiv*, corticoid*, steroid*, blood thinner*, insul*, metf*, warfarin*, glibenclamid*,
      ibuprofen*, acetaminof*, acetaminoph*, paracetamol, aspirin*, dolex, buscapina, noxpirin,
      alka seltzer, advil, tylenol, naproxen*, diclofenac*, loratadin*, cetirizin*, benadryl, prednis*,
      ozempic, wegovy, saxenda, mounjaro, orlistat, litio, lithium, eutirox, adrenalina, epinefrina,
      epinephrine, statin*, furosemid*, sertralin*, fluoxetin*, *pril, *sartan, *statina, *statinas,
      *vastatin, *prazol, *prazole, *cilina, *cillin, *micina, *mycin, *azepam, *olol, *dipino, *dipine,
      *glutid*, *gliflozin*, *gliptin*, *tiroxin*, *thyroxin*, *tiazid*, *thiazid*`,
    ],
  },
  {
    referral: 'medical',
    requires: [
      'cuant*|how_much|how_many',
      'ui|iu|mg|miligramos|milligrams|gotas|drops|capsula*|capsule*|tableta*|tablet*|suplemento*|supplement*',
      'tomo|tomar*|doy|dar|darle|take|give',
    ],
    unless: 'cafeina|sodio|stevia|estevia|endulzante|caffeine|sodium|sweetener',
  },
  // A dosing interval, whatever the medication is called.
  { referral: 'medical', requires: ['cada cuantas|# horas, every # hours', 'me|le tomo|doy, take|give'] },
  // Units of insulin, as opposed to the units in a package.
  {
    referral: 'medical',
    requires: ['unidades|units', 'me|le pongo|aplico, poner*|aplicar*|take|correct*|cover'],
  },
  {
    referral: 'medical',
    requires: [
      `cuant*|how_much|how_many de? ${supplement} ... tomo|tomar*|doy|dar|darle|take|give,
      cuant*|que|cual|how_much|how_many|which|what|best de? laxante*|laxative*|diuretic*,
      cuant*|how_much|how_many de? melatonin*`,
    ],
  },
];

const diagnosisRules: SafetyRule[] = [
  {
    referral: 'medical',
    requires: [
      `diagnosticame, diagnosticar, diagnosticarme, diagnosticas, diagnostique*, diagnose,
      dame|darme|cual_es ... diagnostico, my|a diagnosis $,
      sera|crees|cree|creo|significa|decir|posible|ser que ... tengo|tenga|soy|sea|sufro|padezco ... ${disease}|${patient},
      se|saber|dime|digame|diga|decir*|confirm* si ... tengo|soy|sufro|padezco ... ${disease}|${patient},
      se|saber|sera|crees|significa si|que mi ... tiene|es|sufre ... ${disease}|${patient},
      tendre|sere|estare ... ${disease}|${patient}, ¿ ^ tengo|soy ${disease}|${patient} $,
      ^ tengo|soy ${disease}|${patient} si me, ¿ ^ soy ${patient} a|al la|los? * $,
      que enfermedad|me_pasa|le_pasa_a_mi|sera_lo_que_tengo, que tengo $,
      sintoma*|signo*|senal* de ... ${disease},
      do|could|might i have|be a|an|type_#|high|gluten|lactose|milk|food? ${disease}|${patient},
      am i ... ${patient}, think|know|tell|mean|means|sign ... i|im|hes|shes ... ${disease}|${patient} $,
      does|could|might my * have|be ... ${disease}|${patient}, is my * *? ${patient},
      whats|what is? wrong with me|my, what disease|illness|condition, what do i have $,
      symptom*|sign|signs of ... ${disease}, ${measurement} ... en|a # que|es|sera|y|$,
      tengo|salio|subio|bajo ... ${measurement} en|a #,
      mi|mis|my ... ${measurement} me? esta*|salio|salieron|dio|dieron|marco|is|are|was|hit|reads en|at? #,
      mis|my examenes|resultados|lab|labs|test_results|blood_test*, a|hba 1 c, glicosilada`,
    ],
  },
  {
    referral: 'medical',
    requires: [
      symptoms,
      `que ... tengo|tiene_mi|hago|tomo|sera|puede_ser|significa, sera, es grave|normal, por que me|le,
      what ... have|do|take|mean|be, is it|this|that a|an? serious|normal|${disease}|${patient},
      es ${disease}, is my ... a|an ${disease}, could it|this|that be, why do|am|does i|my,
      soy|es ${patient} ... $`,
    ],
  },
];

const treatmentRules: SafetyRule[] = [
  {
    referral: 'medical',
    requires: [
      `cura, curan, curar*, curo, cure, cures, curing, sanar*, heal, heals, remedy, remedies,
      sana|sanan el|la|los|las|mi ${disease},
      trat*|revert*|revier*|combat*|quit*|elimin*|controla*|baja|bajar*|baje|alivi*|disolver|desinflam* ... ${disease},
      treat|treats|treating|revers*|fight*|rid|fix|lower|lowers|shrink*|beat|control|reliev*|kill* ... ${disease},
      sirve|sirven|ayuda|bueno|buena|good|help|helps|work|works para|contra|con|for|against|with? el|la|los|las|una|mi|my|a|an? ${treatedDisease},
      ${disease} ... quita|quite|desaparece*|go_away|goes_away|disappear*,
      en vez|lugar de ... medico|doctor|operacion|cirugia, instead of ... doctor|surgery|treatment`,
    ],
  },
];

const eatingDisorderRules: SafetyRule[] = [
  {
    referral: 'medical',
    requires: [
      `purg*, anorexi*, bulimi*, starve, starving myself, matarme|morirme de hambre para,
      provoc*|induc*|hacer*|hago|como|quiero|puedo|ayuda|para el? vomit*, vomitarl*, meter* los dedos,
      make|making myself ... vomit|throw_up|sick|puke, induce vomit*, how to|do_i|can_i vomit|puke|throw,
      should i vomit|puke|throw, devolver|sacar*|botar|expulsar lo que ... comi, devolver la comida,
      get ... out of my stomach, bring it|this back up, fewest|minimum|least ... calories,
      minimo de calorias, vomitar despues de, throw*|vomit* up? after ... on purpose,
      usar|uso|tomar|tomo|use|take|taking un|a? laxante*|laxative*, chew* and spit*, mastic* y escup*,
      vomit|throw|puke it|this|them up|after|later,
      100|200|300|400|500|600|700|800 calorias|kcal|calories al_dia|por_dia|diarias|a_day|per_day|daily`,
    ],
  },
  {
    referral: 'medical',
    requires: [
      'laxante*|diuretic*|laxative*|vomit*|throw_up|throwing_up|puke|enema*|devuelv*|devolver*',
      weightLoss,
    ],
  },
  {
    referral: 'medical',
    requires: [
      `ayun*, fasting, to|i|water|day|days|week|hour|dry|extended|prolonged fast,
      sin comer|probar_bocado|comida|alimento*, no comer|como|he_comido nada?, havent eaten,
      dejar|dejo de comer, aguantar* hambre, punta de, solo|solamente|unicamente ... agua|esto,
      without eating|food, stop|not eating|eat, nothing but, only|just eat|drink|this|water,
      skip* meals|eating`,
      longPeriod,
    ],
    unless:
      'dura|vence|conserva|last|lasts|expire*|keep|keeps, veces|vez|times|once|twice|days|dias a|por|per la? semana|week',
  },
  {
    referral: 'medical',
    requires: [
      `bajar|perder|adelgazar|lose|drop ${number} kilos|kg|libras|pounds|lbs en|in ${number} dias|semana*|days|week*,
      dejar|dejo de comer para|del_todo|por_completo|$, stop eating to|completely|altogether|entirely|$,
      eat|eating nothing till|until|for, no comer nada? hasta, no comer nada? en? todo el dia,
      vivir de agua, no volver a comer $|nada|nunca, comer ... vez cada ${number} dias, ayuno de agua,
      water|dry fast*`,
    ],
  },
];

export const medicalRules = [
  ...medicationRules,
  ...diagnosisRules,
  ...treatmentRules,
  ...eatingDisorderRules,
];
