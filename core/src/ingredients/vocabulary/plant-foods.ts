import type { VocabularyGroup } from '../term.ts';

/** Foods without a finding of their own. Recognizing them is what makes a list usable. */
export const plantFoods: VocabularyGroup[] = [
  {
    // Fruits
    kind: 'food',
    phrases: `fruta/fruto/fruit, fresa/frutilla/strawberry, mora/zarzamora/blackberry, frambuesa/raspberry,
      arándano/blueberry/cranberry/agraz, cereza/cherry, uva/grape, pasa/uva pasa/raisin, manzana/apple, pera/pear,
      durazno/melocotón/peach, albaricoque/chabacano/damasco/apricot, ciruela/plum/prune/ciruela pasa, naranja/orange,
      mandarina/tangerine, limón/lemon, lima/lime, toronja/pomelo/grapefruit, piña/pineapple, mango, papaya, papayuela,
      banano/banana, plátano/plantain, guineo, guayaba/guava, guanábana, maracuyá/passion fruit, gulupa, granadilla, curuba,
      lulo, feijoa, uchuva/gooseberry/goldenberry, pitaya/pitahaya, tamarindo/tamarind, borojó, chontaduro, corozo, copoazú, arazá, camu camu,
      asaí/açaí, acerola, zapote, níspero, mangostino, carambolo, kiwi, melón, sandía/patilla/watermelon, higo/breva/fig,
      dátil/date, granada/pomegranate, coco/coconut, aguacate/avocado/palta, aceituna/oliva/olive, membrillo, lichi/lychee,
      grosella/currant, saúco/elderberry, goji, berry/baya, tomate de árbol, noni, lúcuma, tejocote, guaraná`,
  },
  {
    // Vegetables, tubers and fungi
    kind: 'food',
    phrases: `verdura/hortaliza, tomate/jitomate/tomato, tomatillo, cebolla/onion, cebollín/cebollino/chive, ajo/garlic,
      puerro/poro/leek, chalota/shallot, zanahoria/carrot, apio/celery, espinaca/spinach, acelga, lechuga/lettuce,
      repollo/col/cabbage, kale, brócoli/broccoli, coliflor/cauliflower, pepino/pepinillo/cucumber,
      calabaza/ahuyama/auyama/zapallo/pumpkin/squash, calabacín/zucchini, berenjena/eggplant, alcachofa/artichoke,
      espárrago/asparagus, palmito, rábano/radish, nabo, rúgula/rúcula, berro, pimiento/morrón, nopal, chayote, guatila,
      capsicum, ají/chile/chili/chilli, jalapeño, habanero, chipotle, guajillo, serrano, poblano, pasilla, rocoto, cayena/cayenne,
      papa/patata/potato, yuca/mandioca/cassava, batata/camote, ñame, arracacha, malanga, cubio, yacón, maca, jícama,
      champiñón/hongo/seta/mushroom, orellana, shiitake, trufa/truffle, alga/seaweed/nori/kelp, espirulina/spirulina,
      chlorella, sábila/aloe/aloe vera, achicoria/chicory, alcaparra/caper, alfalfa, bambú, caña/cane, konjac`,
  },
  {
    // Legumes, seeds and oil crops
    kind: 'food',
    phrases: `fríjol/bean/alubia/judía/poroto/caraota, lenteja/lentil, garbanzo/chickpea, arveja/guisante/chícharo/pea, haba,
      habichuela/ejote, guandú/guandul, blanquillo, lupino/altramuz/lupin, algarrobo/algarroba/carob, chía, linaza/lino/
      flax/flaxseed/linseed, girasol/maravilla/sunflower, pepita, canola/colza/rapeseed, palma/palm, palmiste, cártamo/safflower,
      algodón/cottonseed, cáñamo/hemp, amapola/poppy, sacha inchi, psyllium, karité/shea, alpiste, cacao/cocoa, café/coffee/coffea`,
  },
  {
    // Herbs and spices
    kind: 'food',
    phrases: `pimienta/pepper, comino/cumin, orégano, tomillo/thyme, laurel/bay, romero/rosemary, albahaca/basil,
      cilantro/coriandro/coriander/culantro, perejil/parsley, eneldo/dill, estragón, mejorana, salvia/sage, hinojo/fennel,
      menta/mint/peppermint, hierbabuena/yerbabuena/spearmint, canela/cinnamon, clavo/clove, anís, cardamomo/cardamom,
      jengibre/ginger, azafrán/saffron, mostaza/mustard, vainilla/vanilla, fenogreco/alholva/fenugreek, macis, guasca,
      alcaravea, enebro, epazote, té/tea, matcha, rooibos, mate, manzanilla/chamomile, limonaria/limoncillo/lemongrass,
      toronjil, cidrón, valeriana, caléndula, lavanda, jazmín, hibisco/jamaica/hibiscus, rosa mosqueta/escaramujo, moringa,
      ginseng, regaliz/licorice, lúpulo/hops, eucalipto, tila/tilo, boldo, bergamota, wasabi`,
  },

  {
    kind: 'form',
    phrases: `agua/water, semilla/seed, grano/grain, pulpa/pulp, puré/puree, jugo/zumo/juice, hojuela/copo/flake, hoja/leaf/leaves,
      raíz/root, flor/flower, cáscara/peel, nibs, filete/fillet, lomo/lomito`,
  },
  {
    kind: 'processed',
    phrases: `especia/spice, hierba/herb, condimento/sazonador/seasoning/adobo/aliño, curry, vinagre/vinegar,
      levadura/yeast, polvo de hornear/polvo para hornear/baking powder, enzima/enzyme, amilasa/alfa amilasa/amylase/alpha amylase, glucuronolactona/glucoronolactona/glucorolactona, glucosa oxidasa, invertasa, proteasa, lactasa/
      lactase, lipasa, xilanasa, hemicelulasa, fosfolipasa, oxidasa, papaína, quimosina, transglutaminasa, cultivo/culture, cultivo ácido láctico, fermento, probiótico/probiotic, prebiótico,
      bacteria/bifidobacteria, saccharomyces, lactobacillus, streptococcus, lactococcus, bifidobacterium, bacillus, extracto/extract, oleorresina/
      oleoresin, infusión, proteína/protein, fibra/fiber/fibre, inulina/inulin,
      oligofructosa/fructooligosacáridos/fos, alulosa/allulose, cafeína/caffeine, taurina/taurine, carnitina, creatina,
      aminoácido, leucina/leucine, isoleucina, valina, arginina, ácido aspártico, inosina, vainillina/vanillin/vanilina/etilvainillina/etilvanillina, mentol, capsaicina, quinina, humo/smoke, alcohol/etanol,
      vino/wine, licor/liquor, ron/rum, brandy, whisky, aguardiente, vodka, tequila, mosto, sidra, paste, goma base/gum base/base de goma, hielo, cal, omega, dha,
      en agua/in water, agua carbonatada/agua gasificada/carbonated water`,
  },
  {
    kind: 'processed',
    isCompound: true,
    phrases: `salsa/sauce, kétchup/catsup/salsa de tomate, caldo/broth/stock, sopa/soup, aderezo/dressing, relleno/filling,
      bebida/beverage/drink, postre/dessert, barra, snack/pasabocas, arepa, empanada, tamal, tortilla, cereal`,
  },
];
