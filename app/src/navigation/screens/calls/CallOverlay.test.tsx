import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {RING_TIMEOUT_MS, SECOND_MS} from '@earshot/protocol';

import {
  anaAndBen,
  anaRingingBen,
  anaTalkingToBen,
  callOn,
  reaches,
} from '../../../../testing/calls';
import {phoneOf} from '../../../../testing/phone';
import {renderApp} from '../../../../testing/renderApp';

async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
}

it('acceptance check 7: a call unanswered for 45 s ends, and the chat shows "Missed call"', async () => {
  const {workplace, ana} = await anaAndBen();
  renderApp(ana);
  await press('Directory', 'tab');
  await press(/Ben Okoro/);
  await press('Call');
  await screen.findByText('Ringing…');

  await workplace.server.advance(RING_TIMEOUT_MS);

  expect(await screen.findByText('No answer')).toBeOnTheScreen();
  await press('Message');
  expect(await screen.findByRole('button', {name: /^Missed call/})).toBeOnTheScreen();
});

it('calls back from a missed call', async () => {
  const {ana, ben} = await anaRingingBen();
  ana.session.calls.hangUp();
  renderApp(ben);
  await press(/Ana Costa/);

  await press(/Call back/);

  await reaches(ana, 'incoming');
  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it('shows who is calling, and hides the screen beneath from a screen reader', async () => {
  const {ben} = await anaRingingBen();

  renderApp(ben);

  expect(await screen.findByRole('heading', {name: 'Ana Costa'})).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Chats'})).not.toBeOnTheScreen();
});

it('counts the time once the call is accepted', async () => {
  const {ben} = await anaRingingBen();
  renderApp(ben);
  await press('Accept');
  await screen.findByText('0:00');

  ben.services.clock.advance(SECOND_MS);

  expect(await screen.findByText('0:01')).toBeOnTheScreen();
});

it('moves the call to the loudspeaker', async () => {
  const {ana} = await anaTalkingToBen();
  renderApp(ana);

  await press('Speaker', 'switch');

  expect(ana.services.audio.session.isOnLoudspeaker()).toBe(true);
});

it('shows that the other side is muted', async () => {
  const {ana, ben} = await anaTalkingToBen();
  renderApp(ana);

  ben.session.calls.setMuted(true);

  expect(await screen.findByText('Ben is muted')).toBeOnTheScreen();
});

it.each(['ana', 'ben'] as const)('shows Reconnecting when %s loses the network', async who => {
  const phones = await anaTalkingToBen();
  renderApp(phones.ana);

  phones[who].services.network.set({isConnected: false});

  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
});

it('returns to a minimised call from its bar', async () => {
  const {ana} = await anaTalkingToBen();
  renderApp(ana);
  await press('Minimise call');

  await press(/^Ben Okoro, Call/);

  expect(await screen.findByRole('button', {name: 'End'})).toBeOnTheScreen();
});

it('says that someone on another call is busy', async () => {
  const {workplace, ben} = await anaTalkingToBen();
  const cleo = await phoneOf(workplace, workplace.people[2]);
  renderApp(cleo);

  await cleo.session.calls.place(ben.session.employeeId);

  expect(await screen.findByText('They are on another call.')).toBeOnTheScreen();
});

it('offers only Close when the other person is deactivated in the middle of the call', async () => {
  const {workplace, ana, ben} = await anaTalkingToBen();
  const benId = ben.session.employeeId;
  renderApp(ana);

  await workplace.admin.patch(`/admin/employees/${benId}`, {status: 'deactivated'});

  await screen.findByText('They can no longer be reached on Earshot.');
  expect(screen.getByRole('button')).toHaveAccessibleName('Close');
});

it('does not claim to ring someone who has never signed in', async () => {
  const {workplace, ana} = await anaAndBen();
  const gus = {fullName: 'Gus Hale', phone: '+44 7400 765432'};
  const {employee} = (await workplace.admin.post('/admin/employees', gus)).body;
  renderApp(ana);

  await ana.session.calls.place(employee.id);

  expect(await screen.findByText('Not on Earshot yet')).toBeOnTheScreen();
});

it('calls again after a decline', async () => {
  const {ana, ben} = await anaRingingBen();
  renderApp(ana);
  ben.session.calls.hangUp();
  await screen.findByText('Call declined');

  await press('Call again');

  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it('says so when Accept fails to ask for the microphone', async () => {
  const {ben} = await anaRingingBen();
  jest.spyOn(ben.services.permissions, 'has').mockRejectedValue(new Error('No activity'));
  renderApp(ben);

  await press('Accept');

  await waitFor(() =>
    expect(ben.services.toast.shown).toEqual(['Something went wrong. Try again.']),
  );
});

describe('with no microphone permission', () => {
  it('prompts the caller instead of calling', async () => {
    const {ana, ben} = await anaAndBen();
    ana.services.permissions.refused.add('microphone');
    renderApp(ana);

    await ana.session.calls.place(ben.session.employeeId);

    expect(await screen.findByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
    expect(callOn(ana).phase).toBe('idle');
  });

  it('prompts the callee instead of answering', async () => {
    const {ben} = await anaRingingBen();
    ben.services.permissions.refused.add('microphone');
    renderApp(ben);

    await press('Accept');

    expect(await screen.findByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
    expect(callOn(ben).phase).toBe('incoming');
  });
});
