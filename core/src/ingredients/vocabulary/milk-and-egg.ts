import type { VocabularyGroup } from '../term.ts';
import { combinePhrases } from './notation.ts';

const milk = { allergens: ['milk'], animal: 'product' } as const;
const egg = { allergens: ['egg'], animal: 'product' } as const;

const cheeses = `mozzarella/mozarela/mozarella, parmesano/parmesan/parmigiano, cheddar, gouda, edam, emmental, gruyere,
  provolone, ricotta/ricota, mascarpone, camembert, brie, roquefort, gorgonzola, feta, manchego, pecorino, grana padano,
  cottage, burrata, monterey jack, asiago, quark, muenster, colby`;

export const milkAndEgg: VocabularyGroup[] = [
  {
    ...milk,
    kind: 'food',
    isAllergenName: true,
    coversAllergen: true,
    phrases: 'leche/milk',
  },
  {
    ...milk,
    kind: 'processed',
    isAllergenName: true,
    coversAllergen: true,
    phrases: 'lácteo/láctea/dairy/lechero/lechera',
  },
  {
    ...milk,
    kind: 'processed',
    isAllergenName: true,
    phrases: `lactosa/lactose, suero/lactosuero/whey/suero de leche/suero lácteo, caseína/casein, caseinato/caseinate,
      proteína de leche/proteína láctea/milk protein, sólidos de leche/sólidos lácteos/milk solids`,
  },
  {
    ...milk,
    kind: 'processed',
    phrases: `queso/keso/cheese, ${cheeses}, ${combinePhrases('queso', cheeses)}, ${combinePhrases('cheddar, parmesan, cream', 'cheese')},
      queso crema, quesillo, quesito, quesadillo, quesadilla, cuajada/curd, requesón, paneer, yogur/yogurt/yoghurt/yoghourt/yogourt/yogurth,
      kumis/kumiss, kéfir, skyr, labneh, jocoque, suero costeño, buttermilk/mazada, calostro/colostrum,
      lactoalbúmina/lactalbúmina/lactalbumin, lactoglobulina/lactoglobulin, lactoferrina/lactoferrin, permeado/permeato, wpc, wpi,
      albúmina sérica/serum albumin, lactoproteína, lactoreemplazador, ganache, custard,
      bechamel, chantilly, capuchino/cappuccino, pandebono/pan de bono, pandeyuca/pan de yuca, almojábana, buñuelo,
      crema agria/sour cream/crema ácida, half and half,
      ${combinePhrases('y/o', 'vaca/cabra/oveja/búfala')}, milkshake, cheesecake`,
  },
  {
    ...milk,
    kind: 'food',
    phrases: combinePhrases(
      'leche',
      'de vaca/de cabra/de búfala/de oveja/entera/descremada/en polvo/líquida/fresca',
    ),
  },
  { ...milk, kind: 'form', phrases: 'deslactosada/deslactosado, semidescremada/semidescremado' },
  {
    ...milk,
    kind: 'processed',
    adds: ['fat'],
    phrases: `mantequilla/butter, crema de leche/nata/heavy cream/whipping cream, ghee, butteroil/butter oil,
      grasa de leche/grasa láctea/grasa butírica/milkfat/butterfat/milk fat, aceite de mantequilla`,
  },
  {
    ...milk,
    kind: 'processed',
    isGeneric: true,
    phrases: `crema/cream, ${combinePhrases('crema de', 'vainilla, fresa, limón, café, champiñones')}`,
  },
  {
    ...milk,
    kind: 'processed',
    adds: ['sugar'],
    phrases: `arequipe/dulce de leche/manjar/manjarblanco/cajeta, leche condensada/condensed milk/lecherita,
      chocolate blanco/white chocolate, chocolate de leche/chocolate con leche/milk chocolate, tres leches, natilla,
      toffee, butterscotch, panelita, cortado de leche`,
  },
  {
    ...milk,
    kind: 'processed',
    adds: ['sugar'],
    isCompound: true,
    hasAllergenFreeVariant: true,
    phrases: 'helado/ice cream',
  },
  {
    ...egg,
    kind: 'food',
    isAllergenName: true,
    coversAllergen: true,
    phrases: 'huevo/egg',
  },
  {
    ...egg,
    kind: 'food',
    phrases: `${combinePhrases('huevo', 'de gallina/de codorniz/entero/en polvo/líquido/pasteurizado')},
      yema/yolk/yema de huevo/egg yolk, clara de huevo/egg white`,
  },
  {
    ...egg,
    kind: 'processed',
    phrases: `albúmina/albumin/albumen/ovoalbúmina/ovalbumin, ovoproducto, ovomucoide, merengue/meringue,
      rompope/sabajón/eggnog, clara`,
  },
  {
    ...egg,
    kind: 'processed',
    adds: ['fat'],
    isCompound: true,
    hasAllergenFreeVariant: true,
    phrases: 'mayonesa/mayonnaise, alioli/aioli',
  },
];
