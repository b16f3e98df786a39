import {expect, it} from 'vitest';

import {searchAmong} from './search';

const pawel = {
  fullName: 'Paweł O’Brien',
  jobTitle: 'Welder',
  team: 'Équipe 2',
  phoneE164: '+447400765432',
};
const mia = {fullName: 'Mia Wong', jobTitle: null, team: null, phoneE164: '+491701234567'};
const search = searchAmong([pawel, mia]);

it.each(['PAWEL', "o'brien pawel", 'weld', 'equipe 2', '07400 765', '+44 (0)7400-765432'])(
  'finds a person by "%s"',
  typed => {
    expect(search(typed)).toEqual([pawel]);
  },
);

it('finds everyone when nothing is typed', () => {
  expect(search(' ')).toEqual([pawel, mia]);
});
