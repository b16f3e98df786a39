import type {SignedInRoutes} from './signedInStack';

// Gives `useNavigation()` the names and parameters of our screens.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInRoutes {}
  }
}
