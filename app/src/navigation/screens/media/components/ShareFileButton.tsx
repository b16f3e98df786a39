import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import type {ColorName} from '../../../../theme/colors';
import type {MessageFile} from '../useMessageFile';

interface ShareFileButtonProps {
  file: MessageFile;
  fileName: string;
  color: ColorName;
}

/** Downloads the file, and passes it on to another app once it is here. */
export function ShareFileButton({file, fileName, color}: ShareFileButtonProps): ReactNode {
  return (
    <IconButton
      icon={file.uri ? 'share-outline' : 'download-outline'}
      label={`${file.uri ? 'Share' : 'Download'} ${fileName}`}
      color={color}
      iconSize={22}
      onPress={file.uri ? file.share : file.fetch}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginHorizontal: -10},
});
