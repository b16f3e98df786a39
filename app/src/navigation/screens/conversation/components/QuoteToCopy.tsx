import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useServices} from '../../../../contexts/RuntimeContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface QuoteToCopyProps {
  text: string;
  onCopied(): void;
}

export function QuoteToCopy({text, onCopied}: QuoteToCopyProps): ReactNode {
  const {clipboard, toast} = useServices();
  const attempt = useAttempt();

  async function copy(): Promise<void> {
    await clipboard.copy(text);
    toast.show('Copied');
    onCopied();
  }

  return (
    <Tappable
      aria-label="Copy"
      onPress={() => attempt(copy())}
      style={[styles.quote, {backgroundColor: useColors().slateTint}]}>
      <Text aria-hidden variant="secondary" color="slate" numberOfLines={1} style={styles.text}>
        {text.trim()}
      </Text>
      <Icon name="copy-outline" size={18} />
      <Text variant="label">Copy</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.input,
    paddingHorizontal: 14,
  },
  text: {flex: 1, marginRight: 6},
});
