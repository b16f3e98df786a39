import {linkRulesFor} from './links';

function firstLinkIn(text: string): string | undefined {
  const rule = linkRulesFor(text, 'GB').find(({pattern}) => pattern.test(text));
  return rule?.urlOf(rule.pattern.exec(text)![0]);
}

it.each([
  ['See https://example.com/plan?day=2.', 'https://example.com/plan?day=2'],
  ['(on www.example.com/tides)', 'https://www.example.com/tides'],
  ['https://example.org/wiki/Crane_(machine)', 'https://example.org/wiki/Crane_(machine)'],
  ['Http://intranet:8080/Übersicht, please', 'http://intranet:8080/Übersicht'],
  ['Write to gate.2@example.co.uk.', 'mailto:gate.2@example.co.uk'],
  ['Ring (020) 7946 0123 first', 'tel:+442079460123'],
  ['or +1 202-555-0123', 'tel:+12025550123'],
])('links “%s” to %s', (text, url) => {
  expect(firstLinkIn(text)).toBe(url);
});

it.each([
  'Container MSKU 1234567',
  'Due 2027-01-08 at 09:30',
  'javascript:alert(1)',
  'Lift plan.pdf',
])('leaves “%s” as text', text => {
  expect(firstLinkIn(text)).toBeUndefined();
});
