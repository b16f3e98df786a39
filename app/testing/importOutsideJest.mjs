import {register} from 'tsx/esm/api';

register();

/** Loads a TypeScript module as Node would, with none of React Native's mocks and polyfills. */
export function importOutsideJest(specifier) {
  return import(specifier);
}
