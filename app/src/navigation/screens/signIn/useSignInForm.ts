import {type FormikHelpers, useFormik} from 'formik';
import {useEffect} from 'react';

import {failureOf} from '../../../apis/failure';
import {createHttp} from '../../../apis/http';
import {requestSignInCode} from '../../../apis/signIn';
import {useServices} from '../../../contexts/RuntimeContext';
import {selectSessionEnd} from '../../../redux/accountSlice';
import {useAppSelector} from '../../../redux/hooks';
import {companyCodeIn} from '../../../signIn/invitationLink';
import {
  type SignInValues,
  initialSignInValues,
  toCodeRequest,
  validateSignIn,
} from '../../../signIn/signInForm';
import type {SignedOutScreenProps} from '../../signedOutStack';

type SignInForm = ReturnType<typeof useFormik<SignInValues>>;

/** The form, which invitation links, the scanner and the country picker also fill in. */
export function useSignInForm({navigation, route}: SignedOutScreenProps<'SignIn'>): SignInForm {
  const {serverUrl, signIn} = useServices();
  const end = useAppSelector(selectSessionEnd);

  async function sendCode(values: SignInValues, form: FormikHelpers<SignInValues>): Promise<void> {
    const request = toCodeRequest(values);
    try {
      const {resendAfterS} = await requestSignInCode(createHttp(serverUrl), request);
      navigation.navigate('Code', {...request, resendAfterS});
    } catch (error) {
      const {code, message} = failureOf(error);
      form.setFieldError(code === 'unknown_company' ? 'companyCode' : 'number', message);
    }
  }

  const form = useFormik({
    initialValues: initialSignInValues(signIn.region, end?.me),
    validate: validateSignIn,
    onSubmit: sendCode,
  });
  const {setValues, setFieldValue} = form;

  useEffect(() => {
    if (route.params) {
      void setValues(values => ({...values, ...route.params}));
    }
  }, [route.params, setValues]);

  useEffect(
    () =>
      signIn.watchLinks(link => {
        const companyCode = companyCodeIn(link, serverUrl);
        if (companyCode) {
          void setFieldValue('companyCode', companyCode);
        }
      }),
    [signIn, serverUrl, setFieldValue],
  );

  return form;
}
