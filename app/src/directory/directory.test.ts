import {groupOnPhone} from '../../testing/messenger';
import {REFRESH_SPREAD_MS} from '../directory/startDirectory';
import {
  selectBusinessGroups,
  selectEmployee,
  selectEmployees,
  selectPresence,
} from '../redux/directorySlice';

describe('the directory', () => {
  it('is there offline after a restart', async () => {
    const {ana} = await groupOnPhone();
    await ana.phone.session.directory.refresh();
    ana.goOffline();

    await ana.restart();

    const names = selectEmployees(ana.phone.state).map(employee => employee.fullName);
    expect(names).toEqual(['Ana Costa', 'Ben Okoro', 'Cleo Park', 'Rosa Marin']);
  });

  it('hides someone the moment that they are deactivated, and keeps their name', async () => {
    const {workplace, ana, ben} = await groupOnPhone();
    await ana.phone.session.directory.refresh();

    await workplace.admin.patch(`/admin/employees/${ben.id}`, {status: 'deactivated'});

    await ana.phone.until(state => selectEmployees(state).length === 3);
    expect(selectEmployee(ana.phone.state, ben.id)!.fullName).toBe('Ben Okoro');
  });

  it('gains a business group the moment that it is made', async () => {
    const {workplace, ana, ben} = await groupOnPhone();

    await workplace.admin.post('/admin/groups', {name: 'Drivers', memberIds: [ben.id]});

    await ana.phone.until(state => selectBusinessGroups(state).length);
    expect(selectBusinessGroups(ana.phone.state)).toMatchObject([{name: 'Drivers'}]);
  });

  it('fetches a large import within the spread', async () => {
    const {workplace, ana} = await groupOnPhone();
    await ana.phone.session.directory.refresh();
    const rows = Array.from({length: 30}, (_, n) => ({
      fullName: 'Temp',
      phoneE164: `+4474009000${10 + n}`,
    }));
    const toldStale = new Promise(resolve =>
      ana.phone.session.socket.on('directory.stale', resolve),
    );
    await workplace.admin.post('/admin/employees/import', {rows});
    await toldStale;

    ana.phone.services.clock.advance(REFRESH_SPREAD_MS);

    await ana.phone.until(state => selectEmployees(state).length > 4);
    expect(selectEmployees(ana.phone.state)).toHaveLength(34);
  });

  it('goes on watching presence after a reconnect', async () => {
    const {ana, ben} = await groupOnPhone();
    ana.phone.session.directory.watchPresence(ben.id);
    await ana.phone.until(state => selectPresence(state, ben.id)?.isOnline);
    await ana.reconnect();

    await ben.socket.close();

    await ana.phone.until(state => selectPresence(state, ben.id)?.isOnline === false);
    expect(selectPresence(ana.phone.state, ben.id)!.lastSeenAt).not.toBeNull();
  });
});
