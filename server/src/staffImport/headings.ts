import type {StaffField} from '@earshot/protocol';

const MAX_HEADING_CHARACTERS = 80;

/** Alone it means the whole name. Beside "Vorname" or "Surname" it means the other half. */
const BARE_NAME = /^(names?|nom|nombre|nome|naam|namn|navn|имя|الاسم)$/;

/** Patterns for a heading's letters, without case or accents. An earlier one outranks a later. */
const HEADINGS: [StaffField, RegExp][] = [
  ['fullName', /^((employee|staff|worker)?full|employee|staff|worker)name$/],
  ['fullName', /^(firstandlastname|nameandsurname|nomcomplet|nometprenom|imieinazwisko)$/],
  ['fullName', /^((nombre|nome)completo|nombreyapellidos?|adsoyad|фио|姓名|氏名)$/],
  ['fullName', BARE_NAME],
  ['fullName', /^((display|contact|legal)name|employee|staffmember|person|worker|mitarbeiter)$/],
  ['firstName', /^(employee|legal)?(first|given|fore)(names?)?$/],
  ['firstName', /^(vorname|prenom|voornaam|fornamn|fornavn|imie)$/],
  ['lastName', /^(employee|legal)?(last|lastname|familyname|surname)$/],
  ['lastName', /^(nachname|familienname|nomdefamille|apellidos?|cognome|sobrenome)$/],
  ['lastName', /^(achternaam|efternamn|etternavn|nazwisko|фамилия)$/],
  ['phone', /^(work|business|company)(mobile|cell)(phone)?(number|no)?$/],
  ['phone', /^(employee|personal)?(mobile?|mob|cell|gsm)(tel|(tele)?phone)?(number|num|no|nr)?$/],
  ['phone', /^((handy|mobil|mobilfunk)(telefon|nummer|nr)?|mobiel(nummer)?|msisdn)$/],
  ['phone', /^(telephone|telefon[eo]?)?(portable|movil|celular|cellulare|telemovel|komorkowy)$/],
  ['phone', /^(手机号?码?|携帯(電話)?(番号)?|(رقم)?الجوال)$/],
  ['phone', /^(work|business|contact|primary)?(tel|(tele)?phone)(number|num|no|nr)?$/],
  ['phone', /^(contact(number|no)|telefo+n(e|o|nummer)?|телефон|电话|電話番号|(رقم)?الهاتف)$/],
  ['phone', /^number$/],
  ['jobTitle', /^(job(title|role)?|position(title)?|occupation|designation)$/],
  ['jobTitle', /^(funktion|beruf|poste|fonction|puesto|cargo|ruolo|functie|stanowisko|должность)$/],
  ['jobTitle', /^(role|function|trade)$/],
  ['jobTitle', /^title$/],
  ['team', /^(team(name)?|crew|equipe|equipo|squadra|zespoł)$/],
  [
    'team',
    /^(department(name)?|dept|abteilung|departement|departamento|reparto|afdeling|dział|отдел)$/,
  ],
  ['team', /^(group|unit|division|section|service)$/],
];

function lettersOf(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_CHARACTERS)
    .replace(/\(.*\)|e\.?164/i, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\P{L}/gu, '');
}

function rankOf(heading: string): number {
  const letters = lettersOf(heading);
  return HEADINGS.findIndex(([, pattern]) => pattern.test(letters));
}

export function fieldOfHeading(heading: string): StaffField | null {
  return HEADINGS[rankOf(heading)]?.[0] ?? null;
}

export function looksLikePhoneNumber(cell: string): boolean {
  return /^[^\p{L},;|\t:]{8,30}$/u.test(cell) && cell.replace(/\P{Nd}/gu, '').length >= 8;
}

/** Gives each field to its best heading. Two that are equally good are left to the administrator. */
function bestFields(headings: string[]): (StaffField | null)[] {
  const matches = headings.map(heading => ({
    field: fieldOfHeading(heading),
    rank: rankOf(heading),
  }));
  return matches.map(match => {
    const rivals = matches.filter(other => other !== match && other.field === match.field);
    return rivals.every(rival => rival.rank > match.rank) ? match.field : null;
  });
}

/** What each column holds, going by its heading. */
export function fieldsOfHeadings(headings: string[]): (StaffField | null)[] {
  const fields = bestFields(headings);
  const nameColumn = fields.indexOf('fullName');
  if (nameColumn === -1) {
    return fields;
  }
  const hasFirstName = fields.includes('firstName');
  const hasOneHalf = hasFirstName !== fields.includes('lastName');
  if (hasOneHalf && BARE_NAME.test(lettersOf(headings[nameColumn] ?? ''))) {
    return fields.with(nameColumn, hasFirstName ? 'lastName' : 'firstName');
  }
  return fields.map(field => (field === 'firstName' || field === 'lastName' ? null : field));
}
