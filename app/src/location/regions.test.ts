import {clustersOf, regionAround} from './regions';

const QUAY = {lat: 39.25, lng: -76.538};
const WIDTH = 390;

it('frames points on both sides of the date line the short way round', () => {
  const region = regionAround([
    {lat: -17, lng: 179},
    {lat: -17, lng: -179},
  ]);

  expect(region.lngSpan).toBeLessThan(5);
});

it('never frames past a pole', () => {
  const {lat, latSpan} = regionAround([
    {lat: 78, lng: 15},
    {lat: -34, lng: 18},
  ]);

  expect(lat + latSpan / 2).toBeLessThanOrEqual(90);
});

it('gathers pins that would cover each other, and no others', () => {
  const beside = {...QUAY, lng: QUAY.lng + 0.0001};
  const far = {...QUAY, lng: QUAY.lng + 0.002};
  const pins = [QUAY, far, beside];

  expect(clustersOf(pins, regionAround(pins), WIDTH)).toEqual([[QUAY, beside], [far]]);
});

it('draws 1,000 people as a few dozen markers, and loses none', () => {
  const pins = Array.from({length: 1000}, (_, index) => ({
    lat: QUAY.lat + (index % 32) / 100,
    lng: QUAY.lng + Math.floor(index / 32) / 100,
  }));

  const clusters = clustersOf(pins, regionAround(pins), WIDTH);

  expect(clusters.length).toBeLessThan(60);
  expect(clusters.flat()).toHaveLength(1000);
});
