import {useFormik} from 'formik';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {conversationChanges, tidyLine} from '@earshot/protocol';

import {Button} from '../../../../components/buttons/Button';
import {TextField} from '../../../../components/input/TextField';
import {PageScroll} from '../../../../components/layout/PageScroll';
import {useAction} from '../../../../hooks/useAction';

interface TitleFormProps {
  initialTitle: string;
  submitLabel: string;
  onSubmit(title: string): Promise<void>;
  children?: ReactNode;
}

export function TitleForm({
  initialTitle,
  submitLabel,
  onSubmit,
  children,
}: TitleFormProps): ReactNode {
  const save = useAction(onSubmit);
  const form = useFormik({
    initialValues: {title: initialTitle},
    validate(values) {
      const issue = conversationChanges.safeParse(values).error?.issues[0];
      return issue && {title: issue.message};
    },
    onSubmit: ({title}) => save.run(tidyLine(title)),
  });
  const problem = form.submitCount > 0 ? form.errors.title : undefined;
  return (
    <PageScroll style={styles.page}>
      <TextField
        autoFocus
        label="Group title"
        placeholder="For example, Night shift"
        enterKeyHint="done"
        value={form.values.title}
        error={problem ?? save.error}
        onChangeText={form.handleChange('title')}
        onSubmitEditing={form.submitForm}
      />
      <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submitForm} />
      {children}
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  page: {gap: 16, paddingTop: 12},
});
