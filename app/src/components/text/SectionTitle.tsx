import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from './Text';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({children}: SectionTitleProps): ReactNode {
  return (
    <Text role="heading" variant="label" color="slate" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {marginHorizontal: 8, marginTop: 16, marginBottom: 8},
});
