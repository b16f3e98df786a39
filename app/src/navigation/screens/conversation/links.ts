import {findPhoneNumbersInText, isSupportedCountry} from 'libphonenumber-js/max';

export interface LinkRule {
  pattern: RegExp;
  urlOf(match: string): string;
}

/** Takes in a pair of brackets, and leaves out the punctuation of the sentence around it. */
const WEB_ADDRESS: LinkRule = {
  pattern: /\b(?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s()]*\))+(?<![.,;:!?'’”\]])/i,
  urlOf: match => match.replace(/^(?=www\.)/i, 'https://').replace(/^\w+/, s => s.toLowerCase()),
};

const EMAIL_ADDRESS: LinkRule = {
  pattern: /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}/i,
  urlOf: match => `mailto:${match}`,
};

/** Only numbers that could be dialled count, so a date or a container's number stays text. */
function phoneNumberRules(text: string, country: string): LinkRule[] {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return findPhoneNumbersInText(text, {defaultCountry}).map(({startsAt, endsAt, number}) => ({
    pattern: new RegExp(text.slice(startsAt, endsAt).replace(/\W/g, '\\$&')),
    urlOf: () => number.getURI(),
  }));
}

/** What can be tapped in a message. An earlier rule keeps its match from the later ones. */
export function linkRulesFor(text: string, country: string): LinkRule[] {
  return [WEB_ADDRESS, EMAIL_ADDRESS, ...phoneNumberRules(text, country)];
}
