import {type BoxProps, TextInput} from '@mantine/core';
import type {KeyboardEvent, ReactElement} from 'react';
import {IoSearch} from 'react-icons/io5';

interface Props extends BoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function keepFormOpen(event: KeyboardEvent): void {
  if (event.key === 'Enter') {
    event.preventDefault();
  }
}

export function SearchBox({label, value, onChange, ...box}: Props): ReactElement {
  return (
    <TextInput
      {...box}
      type="search"
      variant="filled"
      aria-label={label}
      placeholder="Search"
      leftSection={<IoSearch size={18} aria-hidden />}
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
      onKeyDown={keepFormOpen}
    />
  );
}
