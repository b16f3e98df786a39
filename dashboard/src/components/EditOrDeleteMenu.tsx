import {Menu} from '@mantine/core';
import type {ReactElement} from 'react';

import {RowMenu} from './RowMenu';

interface Props {
  name: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function EditOrDeleteMenu({name, onEdit, onDelete}: Props): ReactElement {
  return (
    <RowMenu name={name}>
      <Menu.Item onClick={onEdit}>Edit</Menu.Item>
      <Menu.Item c="danger" onClick={onDelete}>
        Delete
      </Menu.Item>
    </RowMenu>
  );
}
