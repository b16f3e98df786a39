import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {IconTile} from '../../../../components/icons/IconTile';
import {Card} from '../../../../components/layout/Card';
import {ListRow} from '../../../../components/layout/ListRow';
import {Text} from '../../../../components/text/Text';
import type {SharedContent} from '../../../../device/cards/types';
import {linkIn} from '../../../../shareIn/sharedMessage';
import {SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {fileLook} from '../../media/fileLook';

interface SharedPreviewProps {
  content: SharedContent;
}

export function SharedPreview({content: {text, files}}: SharedPreviewProps): ReactNode {
  const link = linkIn(text);

  return (
    <Card style={[styles.card, {borderColor: useColors().divider}]}>
      {files.map(file => {
        const {icon, tone, type} = fileLook(file);
        const tile = <IconTile icon={icon} tone={tone} size={44} />;
        return <ListRow key={file.uri} title={file.fileName} subtitle={type} leading={tile} />;
      })}
      {link && (
        <ListRow
          title={link.title ?? 'Link'}
          subtitle={link.url}
          lines={2}
          leading={<IconTile icon="link" tone="indigo" size={44} />}
        />
      )}
      {!link && text !== '' && (
        <Text numberOfLines={4} style={styles.text}>
          {text}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, marginHorizontal: SIZES.gutter, marginTop: 4, marginBottom: 12},
  text: {margin: SIZES.gutter},
});
