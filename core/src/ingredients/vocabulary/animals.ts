import type { VocabularyGroup } from '../term.ts';

const fish = { allergens: ['fish'], animal: 'flesh' } as const;
const shellfish = { allergens: ['shellfish'], animal: 'flesh' } as const;
const allergenName = { kind: 'food', isAllergenName: true, coversAllergen: true } as const;

export const animals: VocabularyGroup[] = [
  { ...fish, ...allergenName, phrases: 'pescado/pez/fish' },
  {
    ...fish,
    kind: 'food',
    phrases: `atún/tuna/thunnus/katsuwonus/albacora/albacore/barrilete/skipjack, sardina/sardine/sardineta/sardinella/
      pilchard, salmón, trucha/trout, tilapia, mojarra, bagre/catfish, basa/pangasius, merluza/hake, bacalao/cod,
      anchoa/anchoveta/boquerón/anchovy, arenque/herring, caballa/macarela/mackerel, jurel, bonito, pargo/snapper,
      róbalo/lubina/sea bass, corvina, mero/grouper, lenguado, cachama, bocachico, capaz de río, nicuro, pirarucú, sábalo,
      abadejo/pollock, haddock, halibut, mahi, tiburón/tollo/cazón/shark, marlín, anguila/eel, esturión, carpa,
      swordfish, caviar, hueva/roe, opisthonema, pinchagua, picuda, cojinúa, chernia, berrugate, yamú, doncella, pejerrey, congrio, rodaballo, perca, fletán,
      filete de sierra, filete de dorado, espadín/sprat, melva, palometa, carduma, plumuda,
      merlán/whiting, capelán/capelin, monkfish, theragra, sardinops, oreochromis, euthynnus, oncorhynchus`,
  },
  {
    ...fish,
    kind: 'processed',
    phrases: `pesquero, surimi/kanikama/palmito de mar, worcestershire/salsa inglesa, ictiocola/colapez/colapiscis/isinglass,
      colágeno marino, dashi, katsuobushi, garum`,
  },
  { ...shellfish, ...allergenName, phrases: 'marisco/shellfish/frutos del mar/frutos de mar/seafood' },
  {
    ...shellfish,
    kind: 'food',
    isAllergenName: true,
    phrases: 'crustáceo/crustacean, cefalópodo, molusco/mollusc/mollusk',
  },
  {
    ...shellfish,
    kind: 'food',
    phrases: `camarón/shrimp/gamba, langostino/prawn, langosta/bogavante/lobster, cangrejo/jaiba/crab/crabmeat, centolla,
      cigala/crayfish, krill/kril, calamar/squid/jibia/sepia/chipirón, pulpo/octopus, mejillón/mussel,
      almeja/clam/chipichipi/chipi chipi, ostra/ostión/oyster, vieira/scallop, berberecho, piangua, caracol/snail,
      abulón/abalone`,
  },
  { ...shellfish, kind: 'processed', phrases: 'quitosano/chitosan/quitosana, glucosamina/glucosamine' },
  {
    kind: 'form',
    animal: 'flesh',
    phrases: 'carne/meat/cárnico/cárnica, pechuga, muslo/entremuslo, pierna, alita, tocino/lardo',
  },
  {
    kind: 'food',
    animal: 'flesh',
    phrases: `res/beef/vacuno/vacuna/bovino/bovina/buey, ternera/ternero/veal, cerdo/pork/porcino/porcina/puerco/marrano,
      pollo/chicken, gallina, pavo/turkey, pato/duck, ave/poultry, cordero/lamb/ovino, chivo/cabrito, conejo/rabbit, búfalo,
      codorniz, cuy, chigüiro, venado, hígado/liver, molleja, menudencia, víscera, mondongo/callo, sangre/blood, costilla,
      pernil, hormiga, grillo/cricket, chapulín, cartílago, tuétano, garra, pellejo, chunchullo, bofe,
      sobrebarriga, mutton, venison`,
  },
  {
    kind: 'processed',
    animal: 'flesh',
    isCompound: true,
    phrases: `jamón/ham/prosciutto, tocineta/bacon/beicon/panceta, chorizo, salchicha/sausage, salchichón, salami,
      pepperoni/peperoni, mortadela, morcilla, longaniza, butifarra, cábano, chicharrón, lechona, cecina, pastrami, paté,
      albóndiga/meatball`,
  },
  {
    kind: 'processed',
    animal: 'flesh',
    phrases: `gelatina/grenetina/gelatin, colágeno/collagen, cuajo/rennet/renina, pepsina/pepsin, tripa natural, hemoglobina,
      plasma, caldo de hueso/bone broth, proteína animal, origen animal, vegetal y animal, condroitina,
      queratina, elastina`,
  },
  {
    kind: 'processed',
    animal: 'flesh',
    adds: ['fat'],
    phrases: 'sebo/tallow, lard/manteca de cerdo, grasa animal/animal fat, empella, suet',
  },
  { kind: 'form', animal: 'flesh', adds: ['fat'], isGeneric: true, phrases: 'manteca' },
  { kind: 'food', animal: 'product', adds: ['sugar'], phrases: 'miel/honey/miel de abeja' },
  {
    kind: 'processed',
    animal: 'product',
    phrases: 'jalea real/royal jelly, propóleo/propolis, polen/bee pollen',
  },
  {
    // Each contains the name of an animal ingredient, and is not one.
    kind: 'processed',
    phrases: `cuajo vegetal, cuajo microbiano, cuajo de origen microbiano, cuajo de origen vegetal, microbial rennet,
      vegetable rennet, gelatina vegetal, carne de coco/coconut meat, hongo ostra/seta ostra/oyster mushroom, crab apple,
      sangre de drago`,
  },
];
