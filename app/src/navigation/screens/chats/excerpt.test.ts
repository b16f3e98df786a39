import {excerptAround} from './excerpt';

const TEXT = 'When the shift is over, hand the keys to Darío at the gate';

it('starts just before a match that is far into the text', () => {
  expect(excerptAround(TEXT, 'dario')).toBe('…keys to Darío at the gate');
});

it('keeps the whole text when the match is near its start', () => {
  expect(excerptAround(TEXT, 'shift')).toBe(TEXT);
});
