import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../../components/buttons/Button';
import {FieldError} from '../../../../components/input/FieldError';
import {PageScroll} from '../../../../components/layout/PageScroll';
import {StackPage} from '../../../../components/layout/StackPage';
import {LeaveGuard} from '../../../../components/sheets/LeaveGuard';
import {selectChatTitle} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import type {CardForm} from '../useCardForm';

interface ComposerPageProps<Values> {
  subject: 'meeting' | 'contact';
  conversationId: string;
  form: CardForm<Values>;
  children: ReactNode;
}

export function ComposerPage<Values>({
  subject,
  conversationId,
  form,
  children,
}: ComposerPageProps<Values>): ReactNode {
  const navigation = useNavigation();
  const chatTitle = useAppSelector(state => selectChatTitle(state, conversationId));
  const {isSent} = form;

  // In an effect, so that the guard is gone by the time that the page leaves.
  useEffect(() => {
    if (isSent) {
      navigation.goBack();
    }
  }, [isSent, navigation]);

  return (
    <StackPage title={`Share a ${subject}`} subtitle={`To ${chatTitle}`}>
      <PageScroll style={styles.page}>
        {children}
        <View style={styles.foot}>
          <FieldError message={form.sendError} />
          <Button
            label={`Send ${subject}`}
            busy={form.isSubmitting || isSent}
            onPress={form.submitForm}
          />
        </View>
      </PageScroll>
      {form.dirty && !isSent && <LeaveGuard subject={subject} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  page: {gap: 16, paddingTop: 12},
  foot: {marginTop: 'auto', gap: 8},
});
