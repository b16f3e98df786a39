import type {Samples} from '../device/audio/types';

// IMA ADPCM, four bits a sample. A payload starts with the coder's state, so it decodes alone:
// predicted sample (i16, big-endian), step index (u8), then two samples a byte, low half first.
const STATE_BYTES = 3;
const FULL_SCALE = 32768;
const SIGN_BIT = 8;
const MAX_MAGNITUDE = 7;

const STEP_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const STEPS = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73,
  80, 88, 97, 107, 118, 130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494,
  544, 598, 658, 724, 796, 876, 963, 1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499,
  2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442, 11487,
  12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767,
];
const LAST_STEP_INDEX = STEPS.length - 1;

interface CoderState {
  predicted: number;
  stepIndex: number;
}

/** An encoder for one stream. An odd number of samples is padded with one of silence. */
export function createAdpcmEncoder(): (samples: Samples) => Uint8Array {
  const state: CoderState = {predicted: 0, stepIndex: 0};

  return samples => {
    const payload = new Uint8Array(STATE_BYTES + Math.ceil(samples.length / 2));
    const head = new DataView(payload.buffer);
    head.setInt16(0, state.predicted);
    head.setUint8(2, state.stepIndex);
    for (let index = 0, count = samples.length; index < count; index += 2) {
      const low = encodeSample(state, samples[index] ?? 0);
      const high = encodeSample(state, samples[index + 1] ?? 0);
      payload[STATE_BYTES + (index >> 1)] = low | (high << 4);
    }
    return payload;
  };
}

/** A payload too short to hold any sound decodes to no samples. */
export function decodeAdpcm(payload: Uint8Array): Samples {
  if (payload.length <= STATE_BYTES) {
    return new Float32Array(0);
  }
  const head = new DataView(payload.buffer, payload.byteOffset, STATE_BYTES);
  const state: CoderState = {
    predicted: head.getInt16(0),
    stepIndex: Math.min(head.getUint8(2), LAST_STEP_INDEX),
  };
  const samples = new Float32Array(sampleCountOf(payload));
  for (let index = 0, count = samples.length; index < count; index += 2) {
    const codes = payload[STATE_BYTES + (index >> 1)] ?? 0;
    samples[index] = advance(state, codes & 0x0f) / FULL_SCALE;
    samples[index + 1] = advance(state, codes >> 4) / FULL_SCALE;
  }
  return samples;
}

export function sampleCountOf(payload: Uint8Array): number {
  return Math.max(0, payload.length - STATE_BYTES) * 2;
}

function encodeSample(state: CoderState, sample: number): number {
  const error = ((sample * FULL_SCALE) | 0) - state.predicted;
  const quarterSteps = (((error < 0 ? -error : error) * 4) / (STEPS[state.stepIndex] ?? 1)) | 0;
  const magnitude = quarterSteps > MAX_MAGNITUDE ? MAX_MAGNITUDE : quarterSteps;
  const code = error < 0 ? magnitude | SIGN_BIT : magnitude;
  advance(state, code);
  return code;
}

// Runs for every sample on an engine with no JIT, where comparisons cost far less than Math calls.
function advance(state: CoderState, code: number): number {
  const magnitude = code & MAX_MAGNITUDE;
  const change = ((2 * magnitude + 1) * (STEPS[state.stepIndex] ?? 1)) >> 3;

  let predicted = code & SIGN_BIT ? state.predicted - change : state.predicted + change;
  if (predicted >= FULL_SCALE) {
    predicted = FULL_SCALE - 1;
  } else if (predicted < -FULL_SCALE) {
    predicted = -FULL_SCALE;
  }

  let stepIndex = state.stepIndex + (STEP_CHANGES[magnitude] ?? 0);
  if (stepIndex < 0) {
    stepIndex = 0;
  } else if (stepIndex > LAST_STEP_INDEX) {
    stepIndex = LAST_STEP_INDEX;
  }

  state.predicted = predicted;
  state.stepIndex = stepIndex;
  return predicted;
}
