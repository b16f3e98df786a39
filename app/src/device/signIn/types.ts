export type SignInDevice = object;
