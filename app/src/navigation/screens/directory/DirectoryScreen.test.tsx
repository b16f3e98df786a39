import {screen, waitFor} from '@testing-library/react-native';

import {idOf, threePhones} from '../../../../testing/chatScreens';
import {renderApp} from '../../../../testing/renderApp';
import {fillIn, press} from '../../../../testing/screenActions';
import {selectCall} from '../../../redux/callSlice';

async function openDirectory() {
  const phones = await threePhones();
  renderApp(phones.ana);
  await press('Directory', 'tab');
  await screen.findByText('Ben Okoro');
  return phones;
}

it('marks the administrator with a badge', async () => {
  await openDirectory();

  expect(screen.getByRole('button', {name: 'Admin'})).toHaveTextContent(/Rosa Marin/);
});

it('narrows to those who match a search', async () => {
  await openDirectory();

  await fillIn('Name, job title or team', 'cleo');

  await waitFor(() => expect(screen.queryByText('Ben Okoro')).toBeNull());
  expect(await screen.findByText('Cleo Park')).toBeOnTheScreen();
});

it('hides someone as soon as they are deactivated', async () => {
  const {admin, ben} = await openDirectory();

  await admin.patch(`/admin/employees/${idOf(ben)}`, {status: 'deactivated'});

  await waitFor(() => expect(screen.queryByText('Ben Okoro')).toBeNull());
});

it('opens a chat from a profile', async () => {
  await openDirectory();
  await press('Ben Okoro');

  await press('Message');

  expect(await screen.findByText(/No messages yet/)).toBeOnTheScreen();
});

it('rings a colleague from their profile', async () => {
  const {ben} = await openDirectory();
  await press('Ben Okoro');

  await press('Call');

  await waitFor(() => expect(selectCall(ben.state).phase).toBe('incoming'));
});

it('sends a member who would leave a business group to an administrator', async () => {
  const {admin, ana, ben} = await openDirectory();
  await admin.post('/admin/groups', {name: 'All staff', memberIds: [idOf(ana), idOf(ben)]});
  await press('Groups', 'radio');

  await press('All staff');

  expect(await screen.findByText(/To leave this group, ask an administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Leave group'})).toBeNull();
});
