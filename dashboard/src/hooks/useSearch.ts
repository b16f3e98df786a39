import {useDeferredValue, useMemo} from 'react';

import type {Employee} from '@earshot/protocol';

import {searchAmong} from '../text/search';

export function useSearch<Person extends Employee>(people: Person[], typed: string): Person[] {
  const search = useMemo(() => searchAmong(people), [people]);
  const settled = useDeferredValue(typed);
  return useMemo(() => search(settled), [search, settled]);
}
