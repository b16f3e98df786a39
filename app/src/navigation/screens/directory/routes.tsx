import {Stack} from '../../signedInStack';
import {ProfileScreen} from './ProfileScreen';

export type DirectoryRoutes = {Profile: {employeeId: string}};

export const directoryScreens = <Stack.Screen name="Profile" component={ProfileScreen} />;
