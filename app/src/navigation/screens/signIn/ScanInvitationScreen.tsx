import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {FieldError} from '../../../components/input/FieldError';
import {useServices} from '../../../contexts/RuntimeContext';
import {companyCodeIn} from '../../../signIn/invitationLink';
import {RADII} from '../../../theme/sizes';
import {useColors} from '../../../theme/useColors';
import type {SignedOutScreenProps} from '../../signedOutStack';
import {FirstRunPage} from './components/FirstRunPage';

export function ScanInvitationScreen({
  navigation,
}: SignedOutScreenProps<'ScanInvitation'>): ReactNode {
  const {haptics, serverUrl, signIn} = useServices();
  const colors = useColors();
  const [problem, setProblem] = useState<string | null>(null);

  function read(text: string): void {
    const companyCode = companyCodeIn(text, serverUrl);
    if (!companyCode) {
      setProblem('This QR code is not an invitation to this app');
    } else if (navigation.isFocused()) {
      haptics.play('success');
      navigation.popTo('SignIn', {companyCode});
    }
  }

  return (
    <FirstRunPage
      ground="lilacGround"
      header={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      picture={null}
      title="Scan your invitation"
      explanation="Point the camera at the QR code from your administrator."
      footer={<Button label="Type the ID instead" look="plain" onPress={navigation.goBack} />}>
      <View style={[styles.viewfinder, {backgroundColor: colors.callBottom}]}>
        <signIn.QrCamera onScan={read} onFailure={() => setProblem('The camera did not start')} />
      </View>
      <View style={styles.problem}>
        <FieldError message={problem} />
      </View>
    </FirstRunPage>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    width: '90%',
    aspectRatio: 1,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  problem: {alignItems: 'center'},
});
