import {type PayloadAction, createSelector, createSlice} from '@reduxjs/toolkit';

import {
  type BusinessGroup,
  type DirectoryChanges,
  type DirectoryEmployee,
  type DirectoryGroup,
  type Employee,
  type Presence,
  foldForSearch,
} from '@earshot/protocol';

interface DirectoryState {
  /** `ready` once the whole directory has been fetched, now or on an earlier run. */
  phase: 'loading' | 'failed' | 'ready';
  employees: Record<string, DirectoryEmployee>;
  groups: Record<string, DirectoryGroup>;
  /** Only of people who are being watched, and only while online. */
  presence: Record<string, Presence>;
}

const initialState: DirectoryState = {phase: 'loading', employees: {}, groups: {}, presence: {}};

/** A collator would cross into native code for every comparison, which 10,000 names make slow. */
function sortByName<T>(entries: T[], nameOf: (entry: T) => string): T[] {
  return entries
    .map(entry => ({entry, key: foldForSearch(nameOf(entry))}))
    .sort((one, other) => Number(one.key > other.key) - Number(one.key < other.key))
    .map(({entry}) => entry);
}

function keepNewer<T extends {id: string; seq: number}>(
  held: Record<string, T>,
  copies: T[],
): void {
  for (const copy of copies) {
    if (copy.seq >= (held[copy.id]?.seq ?? 0)) {
      held[copy.id] = copy;
    }
  }
}

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    directoryCleared: () => initialState,
    directoryChanged(state, {payload}: PayloadAction<DirectoryChanges>) {
      keepNewer(state.employees, payload.employees);
      keepNewer(state.groups, payload.groups);
    },
    directoryFetched(state) {
      state.phase = 'ready';
    },
    directoryFetchFailed(state) {
      state.phase = state.phase === 'ready' ? 'ready' : 'failed';
    },
    presenceChanged(state, {payload: people}: PayloadAction<Presence[]>) {
      for (const person of people) {
        state.presence[person.employeeId] = person;
      }
    },
    presenceKeptOnlyFor(state, {payload: employeeIds}: PayloadAction<string[]>) {
      for (const id of Object.keys(state.presence).filter(id => !employeeIds.includes(id))) {
        delete state.presence[id];
      }
    },
  },
  selectors: {
    selectDirectoryPhase: state => state.phase,
    /** Finds a deactivated employee too, whose name old messages still need. */
    selectEmployee: (state, id: string): Employee | undefined => state.employees[id],
    selectEmployeesById: (state): Record<string, Employee> => state.employees,
    selectEmployeeName: (state, id: string) => state.employees[id]?.fullName ?? 'A colleague',
    /** Everyone who is not deactivated, by name. */
    selectEmployees: createSelector(
      (state: DirectoryState) => state.employees,
      (employees): Employee[] =>
        sortByName(
          Object.values(employees).filter(employee => employee.status !== 'deactivated'),
          employee => employee.fullName,
        ),
    ),
    selectBusinessGroup: (state, id: string): BusinessGroup | undefined =>
      state.groups[id]?.isDeleted ? undefined : state.groups[id],
    /** All of the company's, by name. */
    selectBusinessGroups: createSelector(
      (state: DirectoryState) => state.groups,
      (groups): BusinessGroup[] =>
        sortByName(
          Object.values(groups).filter(group => !group.isDeleted),
          group => group.name,
        ),
    ),
    selectPresence: (state, id: string): Presence | undefined => state.presence[id],
  },
});

export const {
  directoryCleared,
  directoryChanged,
  directoryFetched,
  directoryFetchFailed,
  presenceChanged,
  presenceKeptOnlyFor,
} = directorySlice.actions;
export const {
  selectDirectoryPhase,
  selectEmployee,
  selectEmployeesById,
  selectEmployeeName,
  selectEmployees,
  selectBusinessGroup,
  selectBusinessGroups,
  selectPresence,
} = directorySlice.selectors;
