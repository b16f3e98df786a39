import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CODE_DIGITS, formatPhoneNumber} from '@earshot/protocol';

import {Button} from '../../../../components/buttons/Button';
import {IconButton} from '../../../../components/buttons/IconButton';
import {Icon} from '../../../../components/icons/Icon';
import {Spinner} from '../../../../components/indicators/Spinner';
import {FieldError} from '../../../../components/input/FieldError';
import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import {stopwatch} from '../../../../format/time';
import {type CodeExchange, useCodeEntry} from '../useCodeEntry';
import {CodeBoxes} from './CodeBoxes';
import {FirstRunPage} from './FirstRunPage';
import {LOGO_SIZE} from './Logo';

interface CodePageProps extends CodeExchange {
  phoneE164: string;
}

/** Takes the code from an SMS: to sign in, or to confirm a new number. */
export function CodePage({phoneE164, ...exchange}: CodePageProps): ReactNode {
  const navigation = useNavigation();
  const {digits, problem, isBusy, resendInMs, unlockInMs, change, resend} = useCodeEntry(exchange);
  const canRetry = digits.length === CODE_DIGITS && problem !== null;

  function renderStatus(): ReactNode {
    if (isBusy) {
      return <Spinner label="Please wait" />;
    }
    if (unlockInMs > 0) {
      return (
        <Text color="slate" style={styles.timer}>
          Try again in {stopwatch(unlockInMs)}
        </Text>
      );
    }
    if (resendInMs > 0) {
      return (
        <Text color="slate" style={styles.timer}>
          Resend code in {stopwatch(resendInMs)}
        </Text>
      );
    }
    return <Button label="Resend code" look="plain" icon="refresh" onPress={() => resend()} />;
  }

  return (
    <FirstRunPage
      ground="blueGround"
      header={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      picture={
        <Card style={styles.tile}>
          <Icon name="chatbox-ellipses" size={36} color="indigo" />
        </Card>
      }
      title="Enter your code"
      explanation={
        <>
          We sent six digits to{'\n'}
          <Text weight="semibold" centered>
            {formatPhoneNumber(phoneE164)}
          </Text>
        </>
      }
      footer={canRetry && <Button label="Try again" onPress={() => change(digits)} />}>
      <CodeBoxes value={digits} isLocked={unlockInMs > 0} onChange={change} />
      <View style={styles.status}>
        {problem !== null && (
          <Card style={styles.problem}>
            <FieldError message={problem} />
          </Card>
        )}
        {renderStatus()}
      </View>
    </FirstRunPage>
  );
}

const styles = StyleSheet.create({
  tile: {width: LOGO_SIZE, height: LOGO_SIZE, alignItems: 'center', justifyContent: 'center'},
  status: {alignItems: 'center', gap: 12},
  // Red on the blue ground alone would fall short of 4.5:1.
  problem: {paddingHorizontal: 12, paddingBottom: 8},
  timer: {fontVariant: ['tabular-nums'], marginTop: 4},
});
