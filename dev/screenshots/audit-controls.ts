import type { Page } from 'playwright-core';

const minTargetSize = 44;
const controlSelector =
  'input, textarea, button, [role="button"], [role="tab"], [role="switch"], [role="radio"], [role="checkbox"]';

/** Describes each displayed control that has no accessible name, or a target smaller than 44 pt. */
export function listControlFaults(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ controlSelector, minTargetSize }) =>
      [...document.querySelectorAll<HTMLElement>(controlSelector)]
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .flatMap(({ ariaLabel, innerText, offsetWidth, offsetHeight, outerHTML }) => {
          const name = ariaLabel ?? innerText.trim();
          if (!name) return `A control has no accessible name: ${outerHTML.slice(0, 120)}`;
          const isTooSmall = Math.min(offsetWidth, offsetHeight) < minTargetSize;
          return isTooSmall ? `The control "${name}" measures ${offsetWidth} by ${offsetHeight} pt.` : [];
        }),
    { controlSelector, minTargetSize },
  );
}
