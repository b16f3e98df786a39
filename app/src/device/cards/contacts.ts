import {Contact, ContactField, type PartialContactDetails} from 'expo-contacts';

import type {ContactPayload} from '@earshot/protocol';

import type {PhoneContacts} from './types';

function wantedFields(): ContactField[] {
  return [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES, ContactField.EMAILS];
}

function toPayload({
  fullName,
  company,
  phones,
  emails,
}: PartialContactDetails<ContactField[]>): ContactPayload {
  return {
    name: fullName ?? '',
    company,
    phones: phones.flatMap(phone => phone.number ?? []),
    email: emails[0]?.address,
  };
}

export const contacts: PhoneContacts = {
  async pick() {
    const picked = await Contact.presentPicker();
    return picked ? toPayload(await picked.getDetails(wantedFields())) : null;
  },

  named: async name => (await Contact.getAllDetails(wantedFields(), {name})).map(toPayload),

  async add({name, company, phones, email}) {
    const [givenName, ...otherNames] = name.split(' ');
    await Contact.create({
      givenName,
      familyName: otherNames.join(' '),
      company: company ?? undefined,
      phones: phones.map(number => ({label: 'work', number})),
      emails: email ? [{label: 'work', address: email}] : [],
    });
  },
};
