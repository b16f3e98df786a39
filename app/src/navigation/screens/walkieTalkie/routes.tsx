import {Stack} from '../../signedInStack';
import {ChannelScreen} from './ChannelScreen';
import {HistoryScreen} from './HistoryScreen';

export type WalkieTalkieRoutes = {
  Channel: {channelId: string};
  ChannelHistory: {channelId: string};
};

export const walkieTalkieScreens = (
  <>
    <Stack.Screen name="Channel" component={ChannelScreen} />
    <Stack.Screen name="ChannelHistory" component={HistoryScreen} />
  </>
);
