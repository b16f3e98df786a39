import {type ReactNode, useRef} from 'react';
import {StyleSheet, type TextInput} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {TextField} from '../../../components/input/TextField';
import {Text} from '../../../components/text/Text';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {ensurePermission} from '../../../permissions/ensurePermission';
import {selectSessionEnd} from '../../../redux/accountSlice';
import {useAppSelector} from '../../../redux/hooks';
import {companyCodeIn} from '../../../signIn/invitationLink';
import type {SignedOutScreenProps} from '../../signedOutStack';
import {FirstRunPage} from './components/FirstRunPage';
import {Logo} from './components/Logo';
import {PhoneField} from './components/PhoneField';
import {SessionEndNotice} from './components/SessionEndNotice';
import {useSignInForm} from './useSignInForm';

const EXPLANATION = 'Enter the company ID from your invitation and your mobile number.';
/** With large text, the fields and their errors need the room. */
const SHORT_EXPLANATION = 'The company ID is in your invitation.';

export function SignInScreen({navigation, route}: SignedOutScreenProps<'SignIn'>): ReactNode {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const end = useAppSelector(selectSessionEnd);
  const form = useSignInForm({navigation, route});
  const errors = form.submitCount > 0 ? form.errors : {};
  const isLargeText = useIsLargeText();
  const numberInput = useRef<TextInput>(null);

  function changeCompanyCode(typed: string): void {
    void form.setFieldValue(
      'companyCode',
      companyCodeIn(typed, runtime.services.serverUrl) ?? typed,
    );
  }

  async function scan(): Promise<void> {
    if (await ensurePermission(runtime, 'camera')) {
      navigation.navigate('ScanInvitation');
    }
  }

  return (
    <FirstRunPage
      ground="lilacGround"
      picture={isLargeText ? null : <Logo />}
      title="Welcome to Earshot"
      explanation={isLargeText ? SHORT_EXPLANATION : EXPLANATION}
      footer={
        <>
          <Button label="Send code" busy={form.isSubmitting} onPress={form.submitForm} />
          <Text variant="caption" color="slate" centered compact style={styles.hint}>
            No invitation? Ask your administrator.
          </Text>
        </>
      }>
      {end && <SessionEndNotice reason={end.reason} />}
      <TextField
        label="Company ID"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="next"
        submitBehavior="submit"
        value={form.values.companyCode}
        error={errors.companyCode}
        onChangeText={changeCompanyCode}
        onSubmitEditing={() => numberInput.current?.focus()}
        accessory={
          <IconButton
            icon="qr-code-outline"
            label="Scan QR code"
            color="slate"
            onPress={() => attempt(scan())}
          />
        }
        style={styles.companyCode}
      />
      <PhoneField
        ref={numberInput}
        value={form.values}
        error={errors.number}
        onChange={typed => form.setValues({...form.values, ...typed})}
        onPickCountry={() => navigation.navigate('CountryPicker', {country: form.values.country})}
        onSubmitEditing={form.submitForm}
      />
    </FirstRunPage>
  );
}

const styles = StyleSheet.create({
  companyCode: {letterSpacing: 1.5},
  hint: {marginTop: 4},
});
