import {type FormikErrors, type FormikProps, type FormikValues, getIn, useFormik} from 'formik';
import {useState} from 'react';

import type {TextFieldProps} from '../../../components/input/TextField';
import {useSession} from '../../../contexts/SessionContext';
import {useAction} from '../../../hooks/useAction';
import type {OutgoingMessage} from '../../../messenger/types';

interface CardFormOptions<Values> {
  initialValues: Values;
  validate(values: Values): FormikErrors<Values>;
  toMessage(values: Values): OutgoingMessage;
}

export interface CardForm<Values> extends FormikProps<Values> {
  isSent: boolean;
  sendError: string | null;
  /** The props of the `TextField` for a value, such as `title` or `phones.0`. */
  textField(path: string): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;
}

export function useCardForm<Values extends FormikValues>({
  initialValues,
  validate,
  toMessage,
}: CardFormOptions<Values>): CardForm<Values> {
  const {messenger} = useSession();
  const [isSent, setIsSent] = useState(false);
  const send = useAction(async (values: Values) => {
    await messenger.send(toMessage(values));
    setIsSent(true);
  });
  const form = useFormik({initialValues, validate, onSubmit: values => send.run(values)});
  const showsErrors = form.submitCount > 0 && !form.isValid;

  return {
    ...form,
    isSent,
    // The field at fault may have scrolled out of sight.
    sendError: showsErrors ? 'Check the marked fields above' : send.error,
    textField: path => ({
      value: getIn(form.values, path),
      error: showsErrors ? getIn(form.errors, path) : null,
      onChangeText: form.handleChange(path),
    }),
  };
}
