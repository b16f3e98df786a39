import {createFakeCards} from '../../testing/fakes/cards';
import {BLANK_CONTACT, contactErrors, toContact} from './contactForm';
import {withStart} from './meetingForm';
import {saveContact} from './saveContact';
import {isMeetingSaved, saveMeeting} from './saveMeeting';

const BRIEFING = {
  title: 'Briefing',
  startsAt: '2027-03-14T07:30:00+05:45',
  endsAt: '2027-03-14T08:00:00+05:45',
};
const INGRID = {...BLANK_CONTACT, name: 'Ingrid Vos', phones: ['+1 202 555 0175']};

describe('a meeting', () => {
  it('is saved at the same instant, whatever zone it was written in', async () => {
    const device = createFakeCards();

    await saveMeeting(device, BRIEFING);

    expect(device.events).toMatchObject([{start: new Date('2027-03-14T01:45Z')}]);
  });

  it('is saved once after two quick taps', async () => {
    const device = createFakeCards();

    await Promise.all([saveMeeting(device, BRIEFING), saveMeeting(device, BRIEFING)]);

    expect(device.events).toHaveLength(1);
  });

  it('is saved beside another at the same time', async () => {
    const device = createFakeCards();
    await saveMeeting(device, {...BRIEFING, title: 'Dentist'});

    await saveMeeting(device, BRIEFING);

    expect(device.events).toHaveLength(2);
  });

  it('is refused on a phone with no calendar', async () => {
    const device = {...createFakeCards(), openCalendar: async () => null};

    await expect(saveMeeting(device, BRIEFING)).rejects.toThrow('no_calendar');
  });

  it('does not have the calendar searched for centuries just by being shown', async () => {
    const device = {...createFakeCards(), openCalendar: jest.fn()};
    const endless = {...BRIEFING, endsAt: '9999-12-31T00:00:00Z'};

    await isMeetingSaved(device, endless, Date.parse(BRIEFING.startsAt));

    expect(device.openCalendar).not.toHaveBeenCalled();
  });

  it('keeps its length when its start is moved', () => {
    const moved = withStart({...BRIEFING, place: '', note: ''}, new Date('2027-03-20T23:45Z'));

    expect(moved.endsAt).toBe('2027-03-21T00:15:00.000Z');
  });
});

describe('a contact', () => {
  it.each(['112', '(202) 555-0175', '+44 (0)20 7946 0958', '202.555.0175 ext. 12', '030/123456'])(
    'may have the number %s',
    phone => {
      expect(contactErrors({...INGRID, phones: [phone]})).toEqual({});
    },
  );

  it.each([
    ['direction marks', '\u202A+1 202 555 0175\u202C'],
    ['Arabic digits', '+١ ٢٠٢ ٥٥٥ ٠١٧٥'],
    ['spaces that do not break', '+1\u00A0202\u00A0555\u00A00175 '],
  ])('reads a number with %s like a clean one', (_what, phone) => {
    expect(toContact({...INGRID, phones: [phone]}).phones).toEqual(INGRID.phones);
  });

  it.each([
    [{name: ' '}, {name: 'Enter a name'}],
    [{phones: ['']}, {phones: ['Enter a phone number or an e-mail address']}],
    [{phones: ['', 'ask Tom']}, {phones: ['', expect.stringContaining('Enter a phone number')]}],
    [{email: 'ingrid@'}, {email: expect.stringContaining('Enter an e-mail address')}],
  ])('with %j is refused beside that field', (mistake, errors) => {
    expect(contactErrors({...INGRID, ...mistake})).toEqual(errors);
  });

  it('is not saved again if the phone has it, however its number is written', async () => {
    const device = createFakeCards();
    device.contacts.saved.push({...INGRID, phones: ['(202) 555-0175']});

    await saveContact(device, INGRID);

    expect(device.contacts.saved).toHaveLength(1);
  });

  it('is saved beside a namesake', async () => {
    const device = createFakeCards();
    device.contacts.saved.push({...INGRID, phones: ['+1 202 555 0199']});

    await saveContact(device, INGRID);

    expect(device.contacts.saved).toHaveLength(2);
  });
});
