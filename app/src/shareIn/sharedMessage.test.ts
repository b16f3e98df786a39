import {linkIn, sharedMessage} from './sharedMessage';

const ADDRESS = 'https://example.org/tides?port=4';

it.each([
  [ADDRESS, null],
  [` ${ADDRESS}\n`, null],
  [`${ADDRESS}\n${ADDRESS}`, null],
  [`Tide tables\n${ADDRESS}`, 'Tide tables'],
  [`Tide tables - ${ADDRESS}`, 'Tide tables'],
  [`${ADDRESS} Tide tables`, 'Tide tables'],
])('reads %j as a link', (shared, title) => {
  expect(linkIn(shared)).toEqual({url: ADDRESS, title});
});

it.each([
  ['no address', 'High water is at noon'],
  ['an address inside a sentence', `See ${ADDRESS} before noon`],
  ['two addresses', `${ADDRESS} https://example.org/wind`],
  ['more words than a title has', `${'A long story. '.repeat(10)}${ADDRESS}`],
  ['an address that is not for the web', 'javascript:alert(1)'],
])('sends a text with %s as it is, under the comment', (_what, shared) => {
  expect(sharedMessage('chat', shared, 'Look')).toMatchObject({
    kind: 'text',
    body: `Look\n\n${shared}`,
  });
});
