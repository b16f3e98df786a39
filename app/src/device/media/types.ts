export type MediaDevice = object;
