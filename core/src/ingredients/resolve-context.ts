import type { Item } from './group-items.ts';
import { createTerm, hasKind, skipKinds, type Phrase, type Term } from './term.ts';
import type { Allergen } from './types.ts';
import { fortificantCodes, usualFortificantCodes } from './vocabulary/nutrients.ts';

/** What an item says about the terms in it and next to it. */
interface ItemSummary {
  namesFood: boolean;
  namesSugar: boolean;
  namesSaltOrSugar: boolean;
  namesNutrient: boolean;
  namesClass: boolean;
  namesColorClass: boolean;
  /** The item is a color class alone, as in "colorante, caramelo". */
  isColorClass: boolean;
  deniedAllergens: Allergen[];
}

interface ItemContext {
  phrases: Phrase[];
  own: ItemSummary;
  parent: ItemSummary | undefined;
  /** The first item in the brackets that follow. */
  child: ItemSummary | undefined;
  /** The only item in the brackets that follow, which then annotates this one: "caramelo (color)". */
  annotation: ItemSummary | undefined;
  previous: ItemSummary | undefined;
  next: ItemSummary | undefined;
  isListFortified: boolean;
}

/** Replaces each term whose meaning depends on its neighbors. */
export function resolveContext(items: Item[]): void {
  const summaries = new Map<Item | undefined, ItemSummary>(items.map((item) => [item, summarizeItem(item)]));
  const isListFortified = [...summaries.values()].some(({ namesNutrient }) => namesNutrient);
  items.forEach((item, index) => {
    const own = summaries.get(item);
    const dependentPhrases = item.phrases.filter(dependsOnContext);
    if (!own || dependentPhrases.length === 0) return;
    const child = summaries.get(item.children[0]);
    const context = {
      phrases: item.phrases,
      own,
      child,
      parent: summaries.get(item.parent),
      annotation: item.children.length === 1 ? child : undefined,
      previous: summaries.get(items[index - 1]),
      next: summaries.get(items[index + 1]),
      isListFortified,
    };
    for (const phrase of dependentPhrases) phrase.term = createTerm(resolveTerm(phrase, context));
  });
}

function dependsOnContext({ term }: Phrase): boolean {
  if (term.additiveCode) return term.requiredClass !== undefined || fortificantCodes.has(term.additiveCode);
  return term.isGeneric ?? term.hasAllergenFreeVariant ?? isSweetenerClass(term);
}

function isSweetenerClass({ kind, adds }: Term): boolean {
  return kind === 'additiveClass' && adds !== undefined;
}

function summarizeItem({ phrases }: Item): ItemSummary {
  const summary: ItemSummary = {
    namesFood: false,
    namesSugar: false,
    namesSaltOrSugar: false,
    namesNutrient: false,
    namesClass: false,
    namesColorClass: false,
    isColorClass: phrases.length === 1 && phrases[0]?.term.isColorClass === true,
    deniedAllergens: [],
  };
  let allergenCount = 0;
  for (const { term, statement } of phrases) {
    if (statement === 'negation' && term.coversAllergen)
      summary.deniedAllergens.push(...(term.allergens ?? []));
    if (statement === 'negation' || statement === 'flavor') continue;
    if (term.allergens) allergenCount++;
    summary.namesFood ||= isSourceFood(term);
    summary.namesSugar ||= !term.isCompound && (term.adds?.includes('sugar') ?? false);
    summary.namesSaltOrSugar ||= term.kind === 'food' && term.adds !== undefined;
    summary.namesNutrient ||= term.kind === 'nutrient';
    summary.namesClass ||= term.kind === 'additiveClass';
    summary.namesColorClass ||= term.isColorClass ?? false;
  }
  // With two allergens in one item, a comma was lost and the claim may concern either.
  return allergenCount > 1 ? { ...summary, deniedAllergens: [] } : summary;
}

function resolveTerm(phrase: Phrase, context: ItemContext): Term {
  const { term, statement } = phrase;
  const { own, parent, child, annotation, previous } = context;
  if (isSweetenerClass(term)) {
    // Some labels call sugar an "edulcorante". A real sweetener beside it is found by its own name.
    return [own, parent, child].some((summary) => summary?.namesSugar) ? { kind: 'additiveClass' } : term;
  }
  if (term.requiredClass) {
    const hasClass = [own, parent, annotation].some((summary) =>
      term.requiredClass === 'color' ? summary?.namesColorClass : summary?.namesClass,
    );
    return hasClass || (term.requiredClass === 'color' && previous?.isColorClass)
      ? { kind: 'additive', additiveCode: term.additiveCode }
      : { ...term, additiveCode: undefined };
  }
  if (term.additiveCode) return isFortificant(term.additiveCode, context) ? { kind: 'nutrient' } : term;

  const namesOtherSource = term.isGeneric && hasNamedSource(phrase, context);
  const deniedAllergens = [...own.deniedAllergens, ...(annotation?.deniedAllergens ?? [])];
  // A notice names dishes as serving suggestions: "ideal para pastas y pan".
  const isSuggestion = statement === 'notice' && term.kind === 'processed';
  if (namesOtherSource || isSuggestion) return { ...term, allergens: undefined, animal: undefined };

  return { ...term, allergens: term.allergens?.filter((allergen) => !deniedAllergens.includes(allergen)) };
}

/** Tests whether the text says what a generic `phrase` is made of: "harina de arroz", "crema (azúcar, cacao)". */
function hasNamedSource(phrase: Phrase, { phrases, own, child }: ItemContext): boolean {
  if (child?.namesFood || (child?.namesSugar && phrase.term.kind === 'processed')) return true;
  if (!own.namesSaltOrSugar) return own.namesFood;

  // The item is several ingredients that lost their commas, so only an attached food is the source.
  const index = phrases.indexOf(phrase);
  const linkIndex = skipKinds(phrases, index + 1, ['descriptor']);
  return isSourceFood(phrases[hasKind(phrases[linkIndex], ['link']) ? linkIndex + 1 : index - 1]?.term);
}

/** No flour or pasta is made of salt, sugar, milk or egg. */
function isSourceFood(term: Term | undefined): boolean {
  return term?.kind === 'food' && !term.adds && term.animal !== 'product';
}

/** An additive that is also a vitamin or mineral fortifies when it stands among nutrients and has no class. */
function isFortificant(code: string, context: ItemContext): boolean {
  const { own, parent, annotation, previous, next, isListFortified } = context;

  if ([own, parent, annotation].some((summary) => summary?.namesClass)) return false;
  if (isListFortified && usualFortificantCodes.has(code)) return true;
  return [own, parent, previous, next].some((summary) => summary?.namesNutrient);
}
