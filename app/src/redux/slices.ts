import {combineSlices} from '@reduxjs/toolkit';

import {accountSlice} from './accountSlice';
import {alertsSlice} from './alertsSlice';
import {callSlice} from './callSlice';
import {channelsSlice} from './channelsSlice';
import {chatsSlice} from './chatsSlice';
import {connectionSlice} from './connectionSlice';
import {directorySlice} from './directorySlice';
import {listeningSlice} from './listeningSlice';
import {locationSlice} from './locationSlice';
import {mediaSlice} from './mediaSlice';
import {permissionSlice} from './permissionSlice';
import {settingsSlice} from './settingsSlice';
import {talkSlice} from './talkSlice';

export const allSlices = combineSlices(
  accountSlice,
  alertsSlice,
  callSlice,
  channelsSlice,
  chatsSlice,
  connectionSlice,
  directorySlice,
  listeningSlice,
  locationSlice,
  mediaSlice,
  permissionSlice,
  settingsSlice,
  talkSlice,
);

export type RootState = ReturnType<typeof allSlices>;
