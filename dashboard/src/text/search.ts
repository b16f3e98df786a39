import {type Employee, foldForSearch, toAsciiDigits} from '@earshot/protocol';

type Searchable = Pick<Employee, 'fullName' | 'jobTitle' | 'team' | 'phoneE164'>;

function fold(text: string): string {
  return toAsciiDigits(foldForSearch(text));
}

/** Prepares people once, so that each keystroke only compares strings. */
export function searchAmong<Person extends Searchable>(
  people: Person[],
): (typed: string) => Person[] {
  const texts = people.map(({fullName, jobTitle, team}) =>
    fold([fullName, jobTitle, team].join(' ')),
  );
  return typed => {
    const words = fold(typed).split(/\s+/);
    const digits = words
      .join('')
      .replace(/\(0\)|[\p{P}\p{Cf}+]/gu, '')
      .replace(/^0+/, '');
    const isNumber = /^\d{3,}$/.test(digits);
    return people.filter(
      (person, index) =>
        words.every(word => texts[index]?.includes(word)) ||
        (isNumber && person.phoneE164.includes(digits)),
    );
  };
}
