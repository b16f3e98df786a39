import {Stack} from '../../signedInStack';
import {ContactComposerScreen} from './ContactComposerScreen';
import {MeetingComposerScreen} from './MeetingComposerScreen';
import {ShareInScreen} from './ShareInScreen';

export type CardRoutes = {
  MeetingComposer: {conversationId: string};
  ContactComposer: {conversationId: string};
  ShareIn: {shareKey: string};
};

export const cardScreens = (
  <>
    <Stack.Screen name="MeetingComposer" component={MeetingComposerScreen} />
    <Stack.Screen name="ContactComposer" component={ContactComposerScreen} />
    <Stack.Screen
      name="ShareIn"
      component={ShareInScreen}
      options={{animation: 'slide_from_bottom'}}
    />
  </>
);
