import {findPhoneNumbersInText, isSupportedCountry} from 'libphonenumber-js/max';

import {WEB_ADDRESS, urlOfWebAddress} from '@earshot/protocol';

export interface LinkRule {
  pattern: RegExp;
  urlOf(match: string): string;
}

const WEB_RULE: LinkRule = {pattern: WEB_ADDRESS, urlOf: urlOfWebAddress};

const EMAIL_RULE: LinkRule = {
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
  return [WEB_RULE, EMAIL_RULE, ...phoneNumberRules(text, country)];
}
