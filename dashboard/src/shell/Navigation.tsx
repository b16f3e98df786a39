import type {ReactElement} from 'react';
import {
  IoCloudOutline,
  IoGridOutline,
  IoListOutline,
  IoPeopleOutline,
  IoPersonOutline,
  IoRadioOutline,
  IoSettingsOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import {NavLink} from 'react-router';

import classes from './Shell.module.css';

const SECTIONS = [
  {path: '/', title: 'Overview', icon: IoGridOutline},
  {path: '/employees', title: 'Employees', icon: IoPersonOutline},
  {path: '/groups', title: 'Groups', icon: IoPeopleOutline},
  {path: '/channels', title: 'Channels', icon: IoRadioOutline},
  {path: '/document-sources', title: 'Document sources', icon: IoCloudOutline},
  {path: '/deletion-requests', title: 'Deletion requests', icon: IoTrashOutline},
  {path: '/audit-log', title: 'Audit log', icon: IoListOutline},
  {path: '/settings', title: 'Settings', icon: IoSettingsOutline},
];

interface Props {
  onNavigate: () => void;
}

export function Navigation({onNavigate}: Props): ReactElement {
  return (
    <>
      {SECTIONS.map(({path, title, icon: Icon}) => (
        <NavLink
          key={path}
          to={path}
          className={`${classes.link} mantine-focus-auto`}
          onClick={onNavigate}>
          <Icon size={19} aria-hidden />
          {title}
        </NavLink>
      ))}
    </>
  );
}
