import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
}

/** react-native-web marks each outermost Text and each TextInput with `dir`. */
const textSelector = '[dir="auto"], [dir="auto"] span';

/** react-native-web drops both props that limit scaling, so they are read from React's fiber tree. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Rewrites `stylesheet` with one rule for each text element, which multiplies its font size and line height. */
function scaleText(stylesheet: HTMLStyleElement, fontScale: number): void {
  stylesheet.textContent = '';
  const elements = [...document.querySelectorAll<HTMLElement>(textSelector)];
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: ${scaledLineHeight} !important;
    }`;
  });
  elements.forEach((element, index) => element.setAttribute('data-text-index', String(index)));
  stylesheet.textContent = rules.join('\n');
}

/** Approximates the phone's font size setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const stylesheet = document.head.appendChild(document.createElement('style'));
  const observer = new MutationObserver(() => scaleText(stylesheet, fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
