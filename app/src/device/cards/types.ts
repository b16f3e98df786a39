export type CardsDevice = object;
