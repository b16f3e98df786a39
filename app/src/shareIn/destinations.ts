import {createSelector} from '@reduxjs/toolkit';

import {foldForSearch} from '@earshot/protocol';

import type {Chat} from '../messenger/types';
import {filterByWords, searchEmployees} from '../navigation/screens/directory/search';
import {selectChats} from '../redux/chatsSlice';
import {selectEmployees} from '../redux/directorySlice';
import type {RootState} from '../redux/slices';

/** A chat, or a colleague with whom there is none yet. */
export interface Destination {
  id: string;
  title: string;
  chat: Chat | null;
}

/** Chats by their latest activity, then everyone else by name. */
export const selectDestinations = createSelector(
  [
    selectChats,
    selectEmployees,
    (_state: RootState, ownId: string) => ownId,
    (_state: RootState, _ownId: string, query: string) => query,
  ],
  (chats, employees, ownId, query): Destination[] => {
    const names = new Map(employees.map(({id, fullName}) => [id, fullName]));
    const openChats = chats.flatMap(chat => {
      // Someone who was deactivated is not among the employees, and cannot be written to.
      const title = chat.peerId ? names.get(chat.peerId) : chat.title;
      return title ? {id: chat.id, title, chat} : [];
    });
    const leftOutIds = new Set([ownId, ...chats.map(chat => chat.peerId)]);
    const colleagues = searchEmployees(employees, query)
      .filter(({id}) => !leftOutIds.has(id))
      .map(({id, fullName}) => ({id, title: fullName, chat: null}));
    return [...filterByWords(openChats, query, ({title}) => foldForSearch(title)), ...colleagues];
  },
);
