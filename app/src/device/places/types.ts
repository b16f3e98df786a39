export type PlacesDevice = object;
