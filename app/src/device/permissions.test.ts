import {permissions} from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('expo-calendar', () => {
  let granted = false;
  return {
    getCalendarPermissions: async () => ({granted}),
    async requestCalendarPermissions() {
      granted = true;
      return {granted};
    },
  };
});

it('asks for the calendar through the library that then opens it', async () => {
  await permissions.request('calendar');

  expect(await permissions.has('calendar')).toBe(true);
});
