import {Dimensions, type TextProps} from 'react-native';

const USUAL_FONT_SIZE_PX = 16;
/** react-native-web gives each outer Text a `dir`, and draws a nested one as a span. */
const OUTER_TEXTS = 'body [dir], input, textarea';
const TEXTS = `${OUTER_TEXTS}, body [dir] *`;

/** What React keeps on each element. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

let overrides: Animation[] = [];

/** react-native-web drops the props that limit scaling, so they are read from React's tree. */
function propsOf(text: Element): TextProps {
  const own: Fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  let props: TextProps = {};
  for (let fiber = own?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = {...fiber.memoizedProps, ...props};
  }
  return props;
}

function enlargedSize(text: Element, fontScale: number): Keyframe {
  const {allowFontScaling, maxFontSizeMultiplier} = propsOf(text.closest(OUTER_TEXTS) ?? text);
  const scale =
    allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const {fontSize, lineHeight} = getComputedStyle(text);
  return {
    fontSize: `calc(${fontSize} * ${scale})`,
    lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
  };
}

function overflowsAndMayShrink(text: Element): boolean {
  return text.scrollWidth > text.clientWidth && propsOf(text).adjustsFontSizeToFit === true;
}

function fittedSize(text: Element): Keyframe {
  const fontSize = parseFloat(getComputedStyle(text).fontSize);
  return {fontSize: `${Math.floor((fontSize * text.clientWidth) / text.scrollWidth)}px`};
}

/** A finished animation overrides a style without touching what React wrote. */
function resize(texts: Element[], sizeOf: (text: Element) => Keyframe): void {
  const measured = texts.map(text => ({text, size: sizeOf(text)}));
  overrides.push(...measured.map(({text, size}) => text.animate([size], {fill: 'forwards'})));
}

function scaleTexts(): void {
  overrides.forEach(override => override.cancel());
  overrides = [];
  const {fontScale} = Dimensions.get('window');
  if (fontScale !== 1) {
    const texts = [...document.querySelectorAll(TEXTS)];
    resize(texts, text => enlargedSize(text, fontScale));
    resize(texts.filter(overflowsAndMayShrink), fittedSize);
  }
}

function readFontSize(): void {
  const {fontSize} = getComputedStyle(document.documentElement);
  Dimensions.get('window').fontScale = parseFloat(fontSize) / USUAL_FONT_SIZE_PX;
  scaleTexts();
}

/** The browser's font size stands in for the phone's text size setting. */
export function followBrowserFontSize(): void {
  readFontSize();
  Dimensions.addEventListener('change', readFontSize);
  new MutationObserver(scaleTexts).observe(document.body, {childList: true, subtree: true});
}
