import {type FormikErrors, setIn} from 'formik';
import type {ZodType} from 'zod';

/** What the server would refuse in a payload, beside the form's fields of the same names. */
export function errorsBySchema<Values>(schema: ZodType, payload: unknown): FormikErrors<Values> {
  const issues = schema.safeParse(payload).error?.issues ?? [];
  return issues.reduce((errors, {path, message}) => setIn(errors, path.join('.'), message), {});
}
