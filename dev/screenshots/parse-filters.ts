import { languages, type Language } from '@pilas/core/language';
import type { Theme } from '../../test/e2e/support/install-options.ts';
import type { ScreenWidth } from '../../test/e2e/support/phone-screen.ts';

export interface Selection {
  scenarioNames: string[];
  languages: Language[];
  themes: Theme[];
  widths: ScreenWidth[];
  fontScale: number;
}

const themes: Theme[] = ['light', 'dark'];
const widths: ScreenWidth[] = [390, 320];
const largeTextFilter = 'large-text';

/** Each filter narrows its own dimension. A dimension without a filter keeps all of its values. */
export function parseFilters(filters: string[], scenarioNames: string[]): Selection {
  const validFilters = [...scenarioNames, ...languages, ...themes, ...widths.map(String), largeTextFilter];
  const unknownFilter = filters.find((filter) => !validFilters.includes(filter));
  if (unknownFilter !== undefined) {
    throw new Error(`Unknown filter "${unknownFilter}". Valid filters: ${validFilters.join(', ')}.`);
  }

  function selectValues<Value>(values: readonly Value[]): Value[] {
    const selectedValues = values.filter((value) => filters.includes(String(value)));
    return selectedValues.length > 0 ? selectedValues : [...values];
  }

  return {
    scenarioNames: selectValues(scenarioNames),
    languages: selectValues(languages),
    themes: selectValues(themes),
    widths: selectValues(widths),
    fontScale: filters.includes(largeTextFilter) ? 2 : 1,
  };
}
