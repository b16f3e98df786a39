import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {useDispatch} from 'react-redux';

import {Toggle} from '../../../../components/input/Toggle';
import {Card} from '../../../../components/layout/Card';
import {useAppSelector} from '../../../../redux/hooks';
import {selectSettings, settingsChanged} from '../../../../redux/settingsSlice';
import {NotificationsOffRow} from './NotificationsOffRow';
import {SettingsRow} from './SettingsRow';

const SWITCHES = [
  {
    name: 'notificationSounds',
    icon: 'volume-high',
    tone: 'accent',
    title: 'Notification sounds',
    subtitle: 'For new messages',
  },
  {
    name: 'dataSaver',
    icon: 'wifi',
    tone: 'teal',
    title: 'Data saver',
    subtitle: 'Download media on Wi-Fi only',
  },
  {
    name: 'stayReachable',
    icon: 'pulse',
    tone: 'live',
    title: 'Stay reachable',
    subtitle: 'Get messages and calls while Earshot is closed',
  },
] as const;

export function PreferencesCard(): ReactNode {
  const dispatch = useDispatch();
  const settings = useAppSelector(selectSettings);
  const switches = SWITCHES.filter(
    ({name}) => name !== 'stayReachable' || Platform.OS === 'android',
  );
  return (
    <Card>
      <NotificationsOffRow />
      {switches.map(({name, ...row}) => (
        <SettingsRow
          key={name}
          {...row}
          control={
            <Toggle
              label={row.title}
              value={settings[name]}
              onChange={value => dispatch(settingsChanged({[name]: value}))}
            />
          }
        />
      ))}
    </Card>
  );
}
