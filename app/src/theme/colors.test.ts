import {hex} from 'wcag-contrast';

import {type ColorName, DARK, LIGHT, TONES} from './colors';

const GROUNDS = [
  'ground',
  'surface',
  'backdrop',
  'card',
  'lilacGround',
  'blueGround',
  'creamGround',
  'conversationTop',
  'conversationBottom',
];

const PAIRS = [
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...TONES.map(tone => [tone, 'card']),
  ...['ink', 'slate', 'accent', 'danger'].flatMap(text => GROUNDS.map(ground => [text, ground])),
  ...['accentFill', 'liveFill', 'dangerFill', 'slateFill'].map(fill => ['onFill', fill]),
] as [ColorName, ColorName][];

it.each([
  ['light', LIGHT],
  ['dark', DARK],
])('keeps text at a contrast of 4.5 in the %s theme', (_, colors) => {
  expect(PAIRS.filter(([text, ground]) => hex(colors[text], colors[ground]) < 4.5)).toEqual([]);
});
