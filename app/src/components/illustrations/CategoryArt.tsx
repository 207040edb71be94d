import type { CategoryIllustration } from '@pilas/core/categories';

import { drinks } from './categories/drinks';
import { freshFoods } from './categories/freshFoods';
import { pantry } from './categories/pantry';
import { snacks } from './categories/snacks';
import { Illustration } from './Illustration';
import type { Shape } from './shapes';

const viewBoxSize = 48;
const drawings: Record<CategoryIllustration, Shape[]> = { ...drinks, ...freshFoods, ...pantry, ...snacks };

/** Has no background. Use `groceries` for a product without a category. */
export function CategoryArt({ name, size }: { name: CategoryIllustration; size: number }) {
  return <Illustration shapes={drawings[name]} viewBoxSize={viewBoxSize} size={size} />;
}
