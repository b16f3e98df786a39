import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Sheet} from '../../../../components/sheets/Sheet';
import {SendLocationSheet} from '../../cards/components/SendLocationSheet';
import {PhotoSourceSheet} from '../../media/components/PhotoSourceSheet';
import {useAttachActions} from '../../media/useAttachActions';
import {AttachChoice} from './AttachChoice';
import {DocumentSourceSheet} from './DocumentSourceSheet';

interface AttachSheetProps {
  conversationId: string;
  onClose(): void;
}

export function AttachSheet({conversationId, onClose}: AttachSheetProps): ReactNode {
  const {navigate} = useNavigation();
  const {pickAudio} = useAttachActions(conversationId);
  const [step, setStep] = useState<'menu' | 'photo' | 'document' | 'location'>('menu');

  function closeThen(act: () => unknown): () => void {
    return () => {
      onClose();
      act();
    };
  }

  if (step === 'photo') {
    return <PhotoSourceSheet conversationId={conversationId} onClose={onClose} />;
  }
  if (step === 'location') {
    return <SendLocationSheet conversationId={conversationId} onClose={onClose} />;
  }
  if (step === 'document') {
    return (
      <DocumentSourceSheet
        conversationId={conversationId}
        onBack={() => setStep('menu')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <View style={styles.grid}>
        <AttachChoice
          label="Photo/Video"
          icon="images"
          tone="indigo"
          onPress={() => setStep('photo')}
        />
        <AttachChoice
          label="Audio file"
          icon="musical-notes"
          tone="accent"
          onPress={closeThen(pickAudio)}
        />
        <AttachChoice
          label="Document"
          icon="document-text"
          tone="live"
          onPress={() => setStep('document')}
        />
        <AttachChoice
          label="Location"
          icon="location"
          tone="waiting"
          onPress={() => setStep('location')}
        />
        <AttachChoice
          label="Meeting"
          icon="calendar"
          tone="violet"
          onPress={closeThen(() => navigate('MeetingComposer', {conversationId}))}
        />
        <AttachChoice
          label="Contact"
          icon="person"
          tone="teal"
          onPress={closeThen(() => navigate('ContactComposer', {conversationId}))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 20, paddingVertical: 10},
});
