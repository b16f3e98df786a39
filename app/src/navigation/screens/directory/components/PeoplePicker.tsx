import {type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {GROUP_TOO_LARGE, MAX_GROUP_MEMBERS} from '@earshot/protocol';

import {Button} from '../../../../components/buttons/Button';
import {FieldError} from '../../../../components/input/FieldError';
import {SearchField} from '../../../../components/input/SearchField';
import {AboveKeyboard} from '../../../../components/layout/AboveKeyboard';
import {EmptyState} from '../../../../components/states/EmptyState';
import {useAction} from '../../../../hooks/useAction';
import {selectEmployees} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {SIZES} from '../../../../theme/sizes';
import {ChoosablePerson} from './ChoosablePerson';
import {ChosenPeople} from './ChosenPeople';
import {EmployeeList} from './EmployeeList';
import {WhenDirectoryLoaded} from './WhenDirectoryLoaded';

interface PeoplePickerProps {
  /** Those in the chat already. They are not offered, and count toward its limit. */
  memberIds: string[];
  submitLabel(chosenCount: number): string;
  onSubmit(chosenIds: string[]): Promise<void>;
}

/** The directory in pick mode. */
export function PeoplePicker({memberIds, submitLabel, onSubmit}: PeoplePickerProps): ReactNode {
  const employees = useAppSelector(selectEmployees);
  const [query, setQuery] = useState('');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const submit = useAction(onSubmit);
  const isTooMany = memberIds.length + chosenIds.length > MAX_GROUP_MEMBERS;
  const offered = useMemo(() => {
    const members = new Set(memberIds);
    return employees.filter(employee => !members.has(employee.id));
  }, [employees, memberIds]);

  function toggle(id: string): void {
    setChosenIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  }

  return (
    <WhenDirectoryLoaded>
      {offered.length === 0 ? (
        <EmptyState
          icon="people"
          message="There is nobody else to choose. An administrator can invite more people."
        />
      ) : (
        <AboveKeyboard>
          <SearchField placeholder="Name, job title or team" value={query} onChange={setQuery} />
          <EmployeeList
            employees={offered}
            query={query}
            renderRow={id => (
              <ChoosablePerson
                employeeId={id}
                isChosen={chosenIds.includes(id)}
                onPress={() => toggle(id)}
              />
            )}
          />
          {chosenIds.length > 0 && (
            <>
              <ChosenPeople employeeIds={chosenIds} onRemove={toggle} />
              <View style={styles.foot}>
                <FieldError message={isTooMany ? GROUP_TOO_LARGE : submit.error} />
                <Button
                  label={submitLabel(chosenIds.length)}
                  busy={submit.isBusy}
                  disabled={isTooMany}
                  onPress={() => submit.run(chosenIds)}
                />
              </View>
            </>
          )}
        </AboveKeyboard>
      )}
    </WhenDirectoryLoaded>
  );
}

const styles = StyleSheet.create({
  foot: {gap: 8, paddingHorizontal: SIZES.gutter, paddingBottom: 12},
});
