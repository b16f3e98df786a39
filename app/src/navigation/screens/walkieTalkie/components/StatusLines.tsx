import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from '../../../../components/text/Text';

interface StatusLinesProps {
  title: string;
  detail?: string;
  isShort: boolean;
}

export function StatusLines({title, detail, isShort}: StatusLinesProps): ReactNode {
  return (
    <>
      <Text variant={isShort ? 'sheetTitle' : 'pageTitle'} centered style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="slate" centered style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {writingDirection: 'ltr'},
  detail: {fontVariant: ['tabular-nums']},
});
