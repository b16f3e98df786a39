import {Button, Fieldset, NativeSelect, SimpleGrid, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import type {ReactElement} from 'react';

import {
  STAFF_FIELDS,
  type StaffField,
  type StaffFileQuery,
  type StaffPreview,
} from '@earshot/protocol';

import {CountrySelect} from '../../components/CountrySelect';
import {countryName} from '../../text/countries';
import {countOf} from '../../text/counts';

const NO_COLUMN = -1;

const FIELD_LABELS: Record<StaffField, string> = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Mobile number',
  jobTitle: 'Job title',
  team: 'Team',
};

interface Props {
  fileName: string;
  preview: StaffPreview;
  choices: StaffFileQuery;
  isLocked: boolean;
  onChange: (choices: StaffFileQuery) => void;
}

/** How the file was read, and the means to read it another way. */
export function ReadingChoices({
  fileName,
  preview,
  choices,
  isLocked,
  onChange,
}: Props): ReactElement {
  const [isOpen, {toggle}] = useDisclosure(preview.rows.every(row => row.problem));
  const fields = choices.columns ?? preview.columns.map(column => column.field);
  const columnOptions = preview.columns.map(({title, example}, index) => ({
    value: String(index),
    label: example ? `${title}: ${example}` : title,
  }));

  function assign(field: StaffField, column: number): void {
    const cleared = fields.map(held => (held === field ? null : held));
    onChange({...choices, columns: column === NO_COLUMN ? cleared : cleared.with(column, field)});
  }

  return (
    <>
      <Text c="dimmed" my={-14}>
        <bdi>{fileName}</bdi>
        {preview.sheets.length > 1 &&
          `, sheet “${preview.sheet}” of ${preview.sheets.length}`},{' '}
        {countOf(preview.rows.length, 'row')}. Numbers without a country code are read as{' '}
        {countryName(preview.country)}.{' '}
        <Button variant="subtle" aria-expanded={isOpen} onClick={toggle}>
          Change country or columns
        </Button>
      </Text>
      {isOpen && (
        <Fieldset
          aria-label="How to read the file"
          disabled={isLocked}
          radius="lg"
          bg="var(--surface)"
          bd={0}
          p="md">
          <SimpleGrid cols={{base: 1, xs: 2, md: 3}}>
            {STAFF_FIELDS.map(field => (
              <NativeSelect
                key={field}
                label={FIELD_LABELS[field]}
                data={[{value: String(NO_COLUMN), label: 'No column'}, ...columnOptions]}
                value={String(fields.indexOf(field))}
                onChange={event => assign(field, Number(event.currentTarget.value))}
              />
            ))}
            <CountrySelect
              value={choices.country ?? preview.country}
              onChange={event => onChange({...choices, country: event.currentTarget.value})}
            />
            {preview.sheets.length > 1 && (
              <NativeSelect
                label="Sheet"
                data={preview.sheets}
                value={choices.sheet ?? preview.sheet}
                onChange={event =>
                  onChange({country: choices.country, sheet: event.currentTarget.value})
                }
              />
            )}
          </SimpleGrid>
        </Fieldset>
      )}
    </>
  );
}
