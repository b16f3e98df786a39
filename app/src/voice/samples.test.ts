import {levelOf} from './samples';

it.each([
  {amplitude: 0, level: 0},
  {amplitude: 0.0001, level: 0},
  {amplitude: 0.1, level: 0.667},
  {amplitude: 2, level: 1},
])('meters an amplitude of $amplitude as $level', ({amplitude, level}) => {
  expect(levelOf(new Float32Array(100).fill(amplitude))).toBeCloseTo(level);
});
