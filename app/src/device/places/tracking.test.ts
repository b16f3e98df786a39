import {tracking} from './tracking';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

const [, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.calls[0];

it('hands a position that woke the app to a session that opens afterwards', async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  runTask({data: {locations: [{coords: {latitude: 52, longitude: 1, accuracy: 8}}]}, error: null});

  tracking.onTracked(listener);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(listener).toHaveBeenCalledWith({lat: 52, lng: 1, accuracyM: 8});
});

it('outlasts an error from the system, which comes with no data', async () => {
  await expect(runTask({data: null, error: {code: 0}})).resolves.toBeUndefined();
});
