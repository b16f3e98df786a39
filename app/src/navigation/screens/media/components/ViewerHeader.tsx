import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {dayName, timeOfDay} from '../../../../format/time';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import type {MediaMessage, MessageFile} from '../useMessageFile';

interface ViewerHeaderProps {
  message: MediaMessage;
  file: MessageFile;
}

export function ViewerHeader({message, file}: ViewerHeaderProps): ReactNode {
  const navigation = useNavigation();
  const {clock} = useSession().services;
  const sender = useAppSelector(state => selectEmployeeName(state, message.senderId));
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" color="onFill" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <Text role="heading" variant="rowTitle" color="onFill" compact numberOfLines={1}>
          {sender}
        </Text>
        <Text variant="caption" color="onFill" compact numberOfLines={1}>
          {dayName(message.createdAt, clock.now())}, {timeOfDay(message.createdAt)}
        </Text>
      </View>
      {file.uri && (
        <IconButton icon="share-outline" label="Share" color="onFill" onPress={file.share} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: 6},
  titles: {flex: 1},
});
