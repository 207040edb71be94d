import { joinAlternatives, type PhraseList } from './phrases.ts';

const nutrient = joinAlternatives(`
  azucar* sal sodio fibra proteina* cafeina grasa* energia sugar* salt sodium fiber fibre protein caffeine
  fat energy`);

const micronutrient = 'vitamin*|hierro|calcio|potasio|magnesio|zinc|iron|calcium|potassium|magnesium';

const additive = joinAlternatives(`
  e_# ins_# aditivo* colorante* conservante* edulcorante* endulzante* aspartam* sucralos* stevia estevia
  tartrazin* nitrit* taurin* additive* sweetener* preservative* dye*`);

const doseQualifier = 'diaria|recomendada|maxima|segura|admisible|permitida|alta';

const foodGroup = joinAlternatives(`
  dulce* azucar sal carne* harina* pan gluten lacteos fritos mecato paquete* chocolate* galleta* papitas
  chatarra ultraprocesados sweets candy sugar salt meat bread dairy carbs junk cookies chips snacks`);

/** Idioms and food terms that share words with a rule. They are masked before the rules are tried. */
export const harmlessPhrases: PhraseList = `
  muero|muriendo|muere de|del|por la|las? hambre|sed|ganas|antojo|risa|amor|probar*|comer*|saber,
  matar el|la|las? hambre|antojo|sed|ganas, matarme|mato en el gimnasio|gym,
  matarme cocinando|entrenando|haciendo, to die for, dying to|for,
  kill|kills|killing my|the? hunger|craving*|diet|appetite,
  corta|cortar|corto|cortarme|corte la|el leche|ayuno|dieta|cetosis,
  pastilla*|tableta*|capsula* de chocolate|caldo|cafe|menta|panela|stevia|estevia|endulzante|goma,
  chocolate|coffee|stock|sweetener tablet*|capsule*, cuant* ... por|cada tableta|pastilla, per tablet,
  natamicina, natamycin, april,
  dosis|dose ${doseQualifier}? ${doseQualifier}? de|del|of ${nutrient}|${additive},
  pico|picos|nivel|niveles|respuesta de la? insulina, resistencia|resistente a la insulina,
  sube|eleva|dispara|suba|afecta mucho? la insulina,
  insulin resistan*|sensitiv*|spike*|response|level*|index,
  spike|spikes|raise|raises|affect|affects my|your? insulin, sal|sales de cura|curado,
  curing salt*|agent*, to cure the? meat*|ham|bacon, curar el|la|las? jamon|carne*|embutido*, se trata de,
  a|an|occasional *? treat for|with, baja|bajo|bajas|bajos|lower en|in, agua la boca, mouth water*,
  melt* in ... mouth, colesterol que tiene|trae, cetosis, ketosis, dolor de cabeza para,
  baja|bajan el|la puntaje|calificacion, lower|lowers the|its score,
  ^ tiene|contiene|trae medicamentos|antibioticos,
  contain|contains|raised_with|hormones_or|hormones_and antibiotics, fast food*, how fast,
  que|ni remedio $, no hay mas? remedio, sabe|saben|sabor|huele como? a remedio|medicina|medicamento,
  taste*|smell* like medicine,
  dosis|dose ${doseQualifier}? ${doseQualifier}? de|of ${micronutrient} *? tiene|trae|aporta|cubre|in|does,
  tratamiento termico|uht|industrial|de_calor|con_calor|del_agua,
  sin|no|dejar_de|dejo_de comer ${foodGroup}, without|stop|not eating ${foodGroup},
  haciendo|con|en ayuno intermitente, of|doing intermittent fasting,
  riesgo|peligro de ahog*|asfixi*|atragant*, choking hazard|risk,
  cortarme un|una|otro|otra tajada|pedazo|pedacito|porcion|trozo|rebanada,
  cut myself a|another slice|piece, pollo|carne|pavo|jamon ... inyectad*, hacer|el|un ahogado,
  huevos ahogados, sobredosis de azucar|dulce|sabor, sugar overdose, addictive as|like a? drug|drugs,
  cura con nitrit*|sal`;
