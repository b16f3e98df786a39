import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../../../components/text/Text';

interface PortraitProps {
  picture: ReactNode;
  name: string;
  detail: string;
  badges?: ReactNode;
}

/** The head of a page about a person or a group. */
export function Portrait({picture, name, detail, badges}: PortraitProps): ReactNode {
  return (
    <View style={styles.portrait}>
      {picture}
      <Text role="heading" variant="pageTitle" centered style={styles.name}>
        {name}
      </Text>
      {detail !== '' && (
        <Text color="slate" centered>
          {detail}
        </Text>
      )}
      <View style={styles.badges}>{badges}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {alignItems: 'center', gap: 6, paddingBottom: 22},
  name: {alignSelf: 'stretch', marginTop: 10},
  badges: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8},
});
