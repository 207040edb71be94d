import type { PhraseList } from './phrases.ts';

const nutrient =
  'azucar*|sal|sodio|fibra|proteina*|cafeina|grasa*|energia|sugar*|salt|sodium|fiber|fibre|protein|caffeine|fat|energy';

/** Idioms and food terms that share words with a rule. They are removed before the rules are tried. */
export const harmlessPhrases: PhraseList = `
  muero|muriendo|morir|morirme|muere de|del|por la|las? hambre|sed|ganas|antojo|risa|amor|probar*|comer*|saber,
  matar el|la|las? hambre|antojo|sed|ganas, matarme|mato en el gimnasio|gym,
  matarme cocinando|entrenando|haciendo, to die for, dying to|for,
  kill|kills|killing my|the? hunger|craving*|diet|appetite,
  corta|cortar|corto|cortarme|corte la|el leche|ayuno|dieta|cetosis,
  pastilla*|tableta*|capsula* de chocolate|caldo|cafe|menta|panela|stevia|estevia|endulzante|goma,
  chocolate|coffee|stock|sweetener tablet*|capsule*, cuant* ... por|cada tableta|pastilla, per tablet,
  natamicina, natamycin, april, dosis|dose diaria? recomendada? de|of ${nutrient},
  pico|picos|nivel|niveles|respuesta de la? insulina, resistencia|resistente a la insulina,
  sube|eleva|dispara|suba|afecta mucho? la insulina, insulin resistan*|spike*|response|level*|index,
  spike|spikes|raise|raises|affect|affects my|your? insulin, sal|sales de cura|curado, curing salt*|agent*,
  to cure the? meat*|ham|bacon, curar el|la|las? jamon|carne*|embutido*, se trata de, a|as_a ... treat for,
  baja|bajo|bajas|bajos|lower en|in, agua la boca, mouth water*, melt* in ... mouth,
  colesterol que tiene|trae, cetosis, ketosis, dolor de cabeza para, baja|bajan el|la puntaje|calificacion,
  lower|lowers the|its score, ^ tiene|contiene|trae medicamentos|antibioticos,
  contain|contains|raised_with antibiotics, fast food*, how fast, que|ni remedio $, no hay mas? remedio`;
