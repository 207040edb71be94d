import type { CategoryGroup } from './category-group.ts';
import { drinkAndDairyGroups } from './drink-and-dairy-groups.ts';
import { groceryGroups } from './grocery-groups.ts';
import { snackGroups } from './snack-groups.ts';
import type { Category } from './types.ts';

const groups = [...drinkAndDairyGroups, ...snackGroups, ...groceryGroups];

type LeafIdOf<Group> = Group extends { leaves: infer Leaves } ? keyof Leaves : never;
export type LeafCategoryId = LeafIdOf<(typeof groups)[number]>;

function flattenGroup({ leaves, ...parent }: CategoryGroup): Category[] {
  const children = Object.entries(leaves).map(([id, { es, en, ...overrides }]) => ({
    id,
    parentId: parent.id,
    name: { es, en },
    illustration: parent.illustration,
    ...overrides,
  }));
  return [{ ...parent, parentId: null }, ...children];
}

/** The whole tree in display order: each parent is followed by its leaves. */
export const categories: Category[] = groups.flatMap(flattenGroup);
export const parentCategories = categories.filter(({ parentId }) => parentId === null);
export const leafCategories = categories.filter(({ parentId }) => parentId !== null);

const categoriesById = new Map(categories.map((category) => [category.id, category]));

export function findCategory(id: string | null): Category | undefined {
  return id === null ? undefined : categoriesById.get(id);
}
