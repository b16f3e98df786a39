import type {ReactNode} from 'react';

import {Choice} from '../../../../components/sheets/Choice';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useAttachActions} from '../useAttachActions';

interface PhotoSourceSheetProps {
  conversationId: string;
  onClose(): void;
}

export function PhotoSourceSheet({conversationId, onClose}: PhotoSourceSheetProps): ReactNode {
  const {openCamera, pickFromLibrary} = useAttachActions(conversationId);
  const choices = [
    {title: 'Take a photo', icon: 'camera', tone: 'accent', pick: () => openCamera('photo')},
    {title: 'Record a video', icon: 'videocam', tone: 'violet', pick: () => openCamera('video')},
    {title: 'Choose from library', icon: 'images', tone: 'indigo', pick: pickFromLibrary},
  ] as const;
  return (
    <Sheet title="Photo or video" onClose={onClose}>
      {choices.map(({pick, ...choice}) => (
        <Choice
          key={choice.title}
          {...choice}
          onPress={() => {
            onClose();
            pick();
          }}
        />
      ))}
    </Sheet>
  );
}
