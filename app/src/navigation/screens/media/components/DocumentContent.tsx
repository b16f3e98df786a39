import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {inBubble} from '../../../../components/buttons/RoundButton';
import {Tappable} from '../../../../components/buttons/Tappable';
import {IconTile} from '../../../../components/icons/IconTile';
import {Text} from '../../../../components/text/Text';
import {fileSize} from '../../../../format/fileSize';
import {fileLook} from '../fileLook';
import {type MediaContentProps, useMessageFile} from '../useMessageFile';
import {CancelTransferButton} from './CancelTransferButton';
import {ShareFileButton} from './ShareFileButton';

export function DocumentContent({message, isOwn, onLongPress}: MediaContentProps): ReactNode {
  const file = useMessageFile(message);
  const {fileName, sizeBytes} = message.payload;
  const {icon, tone, type} = fileLook(message.payload);
  const quiet = isOwn ? 'onFill' : 'slate';

  return (
    <View style={styles.row}>
      {file.transfer && <CancelTransferButton transfer={file.transfer} {...inBubble(isOwn)} />}
      <Tappable
        aria-label={`Open ${fileName}`}
        onPress={file.open}
        onLongPress={onLongPress}
        style={[styles.row, styles.wide]}>
        {!file.transfer && <IconTile icon={icon} tone={tone} size={44} />}
        <View style={styles.wide}>
          <Text
            variant="secondary"
            weight="semibold"
            color={isOwn ? 'onFill' : 'ink'}
            numberOfLines={3}>
            {fileName}
          </Text>
          <Text variant="caption" color={quiet}>
            {file.news ?? `${type} · ${fileSize(sizeBytes)}`}
          </Text>
        </View>
      </Tappable>
      {!file.transfer && <ShareFileButton file={file} fileName={fileName} color={quiet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  wide: {flex: 1},
});
