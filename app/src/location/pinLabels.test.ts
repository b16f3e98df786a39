import {roomForLabels} from './pinLabels';

const PIN = {x: 0, y: 0};

it('leaves out a label that would cover a neighbouring pin', () => {
  expect(roomForLabels([PIN, {x: 50, y: 45}], 1)).toEqual([false, true]);
});

it('keeps the first of two labels that would cover each other', () => {
  expect(roomForLabels([PIN, {x: 60, y: 0}], 1)).toEqual([true, false]);
});

it('labels pins that are far enough apart', () => {
  expect(roomForLabels([PIN, {x: 100, y: 0}], 1)).toEqual([true, true]);
});

it('wants more room for large text', () => {
  expect(roomForLabels([PIN, {x: 100, y: 0}], 2)).toEqual([true, false]);
});
