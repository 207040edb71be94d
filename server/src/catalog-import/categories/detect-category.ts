import { findCategory, type LeafCategoryId } from '@pilas/core/categories';
import type { IngredientAnalysis } from '@pilas/core/ingredients';
import { nutrientKeys, type NutrientAmounts } from '@pilas/core/nutrients';
import { minPowderEnergyKcal, powderCategoryIds, readyToDrinkCategoryIds } from './category-profiles.ts';
import { listCategoryEntries, matchName, matchVariant } from './match-name.ts';
import { createPhraseMatcher, parsePhrases, splitWords } from './phrases.ts';
import { additionPhrases, neutralWords, plainFoodRules, type NutrientRanges } from './plain-food-rules.ts';
import { broadTags, specificTags, unmappedTags, type TagsByCategory } from './tag-rules.ts';

export interface CategoryEvidence {
  name: string | null;
  brand: string | null;
  categoryTags: string[];
  nutrients: NutrientAmounts;
  isSoldByVolume: boolean;
  /** Returns the analysis of the ingredient list, or null without a list. Few products need it. */
  getAnalysis: () => IngredientAnalysis | null;
}

const splitTags = (list: string) => list.split(' ').map((tag) => `en:${tag}`);

function createTagMatcher(table: TagsByCategory): (tags: string[]) => LeafCategoryId | null {
  const rules = listCategoryEntries(table).flatMap(([id, list]) =>
    splitTags(list).map((tag) => ({ id, tag })),
  );
  const indexByTag = new Map(rules.map(({ tag }, index) => [tag, index]));
  return (tags) => rules[Math.min(...tags.map((tag) => indexByTag.get(tag) ?? Infinity))]?.id ?? null;
}

const matchSpecificTags = createTagMatcher(specificTags);
const matchBroadTags = createTagMatcher(broadTags);
const excludedTags = new Set(splitTags(unmappedTags));
const namesNoAlcohol = createPhraseMatcher(
  'sin alcohol, cero, zero, alcohol free, non alcoholic, pasas, raiz',
);
const namesAddition = createPhraseMatcher(additionPhrases);
const neutralWordSet = new Set(parsePhrases(neutralWords));
const foodWordsByCategory = new Map(
  listCategoryEntries(plainFoodRules).map(([id, { words }]) => [id, new Set(parsePhrases(words))]),
);

/** Returns the leaf category of a product, or null when the evidence is missing or contradictory. */
export function detectCategory(evidence: CategoryEvidence): LeafCategoryId | null {
  const { categoryTags } = evidence;
  const specificId = matchSpecificTags(categoryTags);
  if (!specificId && categoryTags.some((tag) => excludedTags.has(tag))) return null;

  // "Sabor original" means that the product has no added flavor.
  const words = splitWords(evidence.name?.replace(/sabor original/i, '') ?? '');
  const brandWords = splitWords(evidence.brand ?? '');
  const nameId = matchName(words, brandWords);
  const broadId = matchBroadTags(categoryTags);
  const candidateId = chooseCandidate(specificId, nameId) ?? broadId;
  if (candidateId === null) return null;

  const categoryId = correctPhysicalForm(matchVariant(candidateId, words), evidence);
  if (categoryId === 'alcoholicDrinks' && namesNoAlcohol(words)) return null;
  const isTagged = categoryId === (specificId ?? broadId);
  const ownWords = words.filter((word) => !brandWords.includes(word));
  return confirmPlainFood(categoryId, evidence, { words: ownWords, isTagged });
}

/** A tag is the more precise within a parent category. Across parents the tag is usually the wrong one. */
function chooseCandidate(tagId: LeafCategoryId | null, nameId: LeafCategoryId | null): LeafCategoryId | null {
  const tagCategory = findCategory(tagId);
  const nameCategory = findCategory(nameId);
  if (!tagCategory || !nameCategory) return tagId ?? nameId;
  return tagCategory.parentId === nameCategory.parentId ? tagId : nameId;
}

function correctPhysicalForm(categoryId: LeafCategoryId, evidence: CategoryEvidence): LeafCategoryId {
  const isDry = (evidence.nutrients.energyKcal ?? 0) >= minPowderEnergyKcal;
  if (evidence.isSoldByVolume) return (isDry ? null : readyToDrinkCategoryIds[categoryId]) ?? categoryId;
  return (isDry ? powderCategoryIds[categoryId] : null) ?? categoryId;
}

/**
 * Keeps a category that grants an exemption or withholds the score only if nothing on the label contradicts
 * it, and the whole name, the ingredient list or the nutrients support it.
 */
function confirmPlainFood(
  categoryId: LeafCategoryId,
  evidence: CategoryEvidence,
  { words, isTagged }: { words: string[]; isTagged: boolean },
): LeafCategoryId | null {
  const rule = plainFoodRules[categoryId];
  if (!rule) return categoryId;

  const { nutrients } = evidence;
  const analysis = evidence.getAnalysis();
  const hasAdditions = rule.processedCategoryId && analysis && hasAddedSugarOrSalt(analysis);
  if (hasAdditions || namesAddition(words)) return rule.processedCategoryId ?? null;

  const isFoodWord = (word: string) => foodWordsByCategory.get(categoryId)?.has(word) ?? false;
  const hasPlainName = words.every((word) => isFoodWord(word) || neutralWordSet.has(word));
  const isTagConfirmed = isTagged && (words.some(isFoodWord) || nutrients.energyKcal !== null);
  // Zeros describe a sweetened water as well as a plain one.
  const isMeasured =
    nutrients.energyKcal !== 0 && nutrientKeys.every((key) => !rule.ranges[key] || nutrients[key] !== null);
  const isSupported = hasPlainName || isTagConfirmed || isMeasured || analysis?.isSinglePlainFood;
  if (isSupported && isWithinRanges(nutrients, rule.ranges)) return categoryId;
  return rule.isUsuallyProcessed ? (rule.processedCategoryId ?? null) : null;
}

function hasAddedSugarOrSalt({ addedSugar, addedSalt, sweeteners }: IngredientAnalysis): boolean {
  return addedSugar.length + addedSalt.length + sweeteners.length > 0;
}

function isWithinRanges(nutrients: NutrientAmounts, ranges: NutrientRanges): boolean {
  return nutrientKeys.every((key) => {
    const amount = nutrients[key];
    const range = ranges[key];
    return amount === null || !range || (amount >= range[0] && amount <= range[1]);
  });
}
