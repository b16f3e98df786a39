import FFT from 'fft.js';

import {type Recording, readRecording} from './speech';

// 60 ms: long enough to tell voices apart, and short enough that a gap in the sound spoils little.
const WINDOW_SAMPLES = 960;
const MIN_SPOKEN_RMS = 0.03;
const MIN_CORRELATION = 0.9;

/** How much of a recording is somewhere in `heard`, from 0 to 1. */
export function shareHeard(recording: Recording, heard: Float32Array): number {
  const found = partsHeard(recording, heard);
  return found.filter(Boolean).length / found.length;
}

/** For each spoken window of a recording, first to last, whether it is somewhere in `heard`. */
function partsHeard(recording: Recording, heard: Float32Array): boolean[] {
  const peakCorrelation = correlatorFor(heard);
  return spokenWindows(readRecording(recording)).map(
    window => peakCorrelation(window) >= MIN_CORRELATION,
  );
}

function spokenWindows(samples: Float32Array): Float32Array[] {
  return Array.from({length: Math.floor(samples.length / WINDOW_SAMPLES)}, (_, index) =>
    samples.subarray(index * WINDOW_SAMPLES, (index + 1) * WINDOW_SAMPLES),
  ).filter(window => Math.sqrt(energyOf(window) / WINDOW_SAMPLES) >= MIN_SPOKEN_RMS);
}

/** Gives a window's highest normalised cross-correlation with `heard`, over every offset. */
function correlatorFor(heard: Float32Array): (window: Float32Array) => number {
  const fft = new FFT(2 ** Math.ceil(Math.log2(heard.length + WINDOW_SAMPLES)));
  const heardSpectrum = spectrumOf(fft, heard);

  return window => {
    const products = crossCorrelate(fft, heardSpectrum, spectrumOf(fft, window));
    const windowEnergy = energyOf(window);
    let heardEnergy = energyOf(heard.subarray(0, WINDOW_SAMPLES));
    let peak = 0;
    for (let offset = 0; offset < heard.length; offset++) {
      // Speech at under a tenth of its volume does not count as heard.
      if (heardEnergy > windowEnergy / 100) {
        peak = Math.max(peak, products[2 * offset] / Math.sqrt(windowEnergy * heardEnergy));
      }
      heardEnergy += (heard[offset + WINDOW_SAMPLES] ?? 0) ** 2 - heard[offset] ** 2;
    }
    return peak;
  };
}

// Spectra and the result are complex, with real and imaginary parts interleaved.
function crossCorrelate(fft: FFT, a: Float64Array, b: Float64Array): Float64Array {
  const product = new Float64Array(a.length);
  for (let index = 0; index < a.length; index += 2) {
    product[index] = a[index] * b[index] + a[index + 1] * b[index + 1];
    product[index + 1] = a[index + 1] * b[index] - a[index] * b[index + 1];
  }
  const correlation = new Float64Array(a.length);
  fft.inverseTransform(correlation, product);
  return correlation;
}

function spectrumOf(fft: FFT, samples: Float32Array): Float64Array {
  const padded = new Float64Array(fft.size);
  padded.set(samples);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, padded);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

function energyOf(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}
