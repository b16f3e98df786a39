import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {blankMeeting, meetingErrors, toMeeting, withStart} from '../../../cards/meetingForm';
import {TextField} from '../../../components/input/TextField';
import {useNow} from '../../../hooks/useNow';
import type {ScreenProps} from '../../signedInStack';
import {ComposerPage} from './components/ComposerPage';
import {TimeField} from './components/TimeField';
import {useCardForm} from './useCardForm';

export function MeetingComposerScreen({route}: ScreenProps<'MeetingComposer'>): ReactNode {
  const {conversationId} = route.params;
  const form = useCardForm({
    initialValues: blankMeeting(useNow()),
    validate: meetingErrors,
    toMessage: values => ({conversationId, kind: 'meeting', payload: toMeeting(values)}),
  });

  return (
    <ComposerPage subject="meeting" conversationId={conversationId} form={form}>
      <TextField
        autoFocus
        label="Title"
        placeholder="For example, Safety briefing"
        {...form.textField('title')}
      />
      <TimeField
        label="Start"
        value={form.values.startsAt}
        onChange={start => form.setValues(withStart(form.values, start))}
      />
      <TimeField
        label="End"
        value={form.values.endsAt}
        error={form.errors.endsAt}
        onChange={end => form.setFieldValue('endsAt', end.toISOString())}
      />
      <TextField label="Place" placeholder="Optional" {...form.textField('place')} />
      <TextField
        multiline
        label="Note"
        placeholder="Optional"
        style={styles.note}
        {...form.textField('note')}
      />
    </ComposerPage>
  );
}

const styles = StyleSheet.create({
  note: {minHeight: 96, textAlignVertical: 'top'},
});
