import type {ReactNode} from 'react';

import type {SourceEntry, SourceFile} from '@earshot/protocol';

import {Icon} from '../../../../components/icons/Icon';
import {IconTile} from '../../../../components/icons/IconTile';
import {ListRow, type ListRowProps} from '../../../../components/layout/ListRow';
import {fileSize} from '../../../../format/fileSize';
import {fileLook} from '../../media/fileLook';

const NAME_LINES = 2;

function factsOf({sizeBytes, modifiedAt}: SourceFile): string {
  const size = sizeBytes === null ? null : fileSize(sizeBytes);
  const day =
    modifiedAt &&
    new Date(modifiedAt).toLocaleDateString(undefined, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  return [size, day].filter(Boolean).join(' · ');
}

interface EntryRowProps extends Pick<ListRowProps, 'lines' | 'style' | 'onPress'> {
  entry: SourceEntry;
}

export function EntryRow({entry, ...row}: EntryRowProps): ReactNode {
  if (entry.type === 'folder') {
    return (
      <ListRow
        title={entry.name}
        aria-label={`${entry.name}, folder`}
        lines={NAME_LINES}
        leading={<IconTile icon="folder" tone="waiting" />}
        trailing={<Icon name="chevron-forward" size={18} color="slate" />}
        {...row}
      />
    );
  }
  const {icon, tone} = fileLook({fileName: entry.name, mime: entry.mime});
  return (
    <ListRow
      title={entry.name}
      subtitle={factsOf(entry)}
      lines={NAME_LINES}
      leading={<IconTile icon={icon} tone={tone} />}
      {...row}
    />
  );
}
