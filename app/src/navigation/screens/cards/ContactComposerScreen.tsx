import type {ReactNode} from 'react';
import {View} from 'react-native';

import {MAX_CONTACT_PHONES} from '@earshot/protocol';

import {Refused} from '../../../apis/failure';
import {BLANK_CONTACT, contactErrors, toContact, valuesOfContact} from '../../../cards/contactForm';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {FieldError} from '../../../components/input/FieldError';
import {TextField} from '../../../components/input/TextField';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {ensurePermission} from '../../../permissions/ensurePermission';
import type {ScreenProps} from '../../signedInStack';
import {ComposerPage} from './components/ComposerPage';
import {useCardForm} from './useCardForm';

/** iOS lets any contact be picked, and then hands over only those that the app was allowed. */
const UNREADABLE = {
  code: 'unreadable',
  message: 'That contact could not be read. Allow all contacts in Settings, or type it in.',
};

export function ContactComposerScreen({route}: ScreenProps<'ContactComposer'>): ReactNode {
  const {conversationId} = route.params;
  const runtime = useRuntime();
  const form = useCardForm({
    initialValues: BLANK_CONTACT,
    validate: contactErrors,
    toMessage: values => ({conversationId, kind: 'contact', payload: toContact(values)}),
  });
  const {phones} = form.values;

  const pick = useAction(async () => {
    if (!(await ensurePermission(runtime, 'contacts'))) {
      return;
    }
    const picked = await runtime.services.cards.contacts.pick().catch(() => {
      throw new Refused(UNREADABLE);
    });
    if (picked) {
      await form.setValues(valuesOfContact(picked));
    }
  });

  return (
    <ComposerPage subject="contact" conversationId={conversationId} form={form}>
      <View>
        <Button
          label={form.dirty ? 'Replace from contacts' : 'Pick from contacts'}
          look="soft"
          icon="people"
          busy={pick.isBusy}
          onPress={() => pick.run()}
        />
        <FieldError message={pick.error} />
      </View>
      <TextField label="Name" autoCapitalize="words" {...form.textField('name')} />
      <TextField
        label="Company"
        placeholder="Optional"
        autoCapitalize="words"
        {...form.textField('company')}
      />
      {phones.map((phone, index) => (
        <TextField
          key={index}
          autoFocus={index > 0 && phone === ''}
          label={index === 0 ? 'Phone' : `Phone ${index + 1}`}
          inputMode="tel"
          accessory={
            index === phones.length - 1 &&
            phone !== '' &&
            phones.length < MAX_CONTACT_PHONES && (
              <IconButton
                icon="add-circle"
                label="Add another number"
                color="accent"
                onPress={() => form.setFieldValue('phones', [...phones, ''])}
              />
            )
          }
          {...form.textField(`phones.${index}`)}
        />
      ))}
      <TextField
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.textField('email')}
      />
    </ComposerPage>
  );
}
