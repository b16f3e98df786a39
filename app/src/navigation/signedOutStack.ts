import type {StackScreenProps} from '@react-navigation/stack';

import type {CodeSent, SignInCodeRequest} from '@earshot/protocol';

import type {SignInValues} from '../signIn/signInForm';

export type SignedOutRoutes = {
  /** The country picker and the scanner come back with a value for the form. */
  SignIn: Partial<SignInValues> | undefined;
  CountryPicker: Pick<SignInValues, 'country'>;
  ScanInvitation: undefined;
  Code: SignInCodeRequest & CodeSent;
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = StackScreenProps<
  SignedOutRoutes,
  Name
>;
