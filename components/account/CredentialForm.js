import { useFormik } from 'formik';
import { useRef } from 'react';
import { object, string } from 'yup';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Surface from '../common/Surface';
import { getTextFieldProps } from '../forms/formikProps';
import TextField from '../forms/TextField';
import { describeAuthError } from './describeAuthError';
import PasswordField from './PasswordField';

// Firebase's own minimum. A project's password policy can raise it.
const PASSWORD_LIMIT = { min: 6 };

const createSchema = t => {
  const invalidEmail = t('account.errors.invalidEmail');
  const shortPassword = t('account.errors.shortPassword', PASSWORD_LIMIT);
  return object({
    email: string().trim().required(invalidEmail).email(invalidEmail),
    password: string().required(t('account.errors.missingPassword')),
    newPassword: string()
      .required(shortPassword)
      .min(PASSWORD_LIMIT.min, shortPassword),
  });
};

/**
 * Asks for `fields`, out of 'email', 'password' and 'newPassword'. If
 * `onSubmit(values)` rejects with an Auth error, the form explains it.
 */
const CredentialForm = ({ fields, intro, submitLabel, onSubmit, children }) => {
  const { t } = useTranslation();
  const knownEmail = useStoreValue(state => state.session.email);
  const passwordRef = useRef(null);
  const passwordField = fields.find(field => field !== 'email');
  const isNewAccount = passwordField === 'newPassword';
  const formik = useFormik({
    initialValues: {
      email: (!isNewAccount && knownEmail) || '',
      password: '',
      newPassword: '',
    },
    validationSchema: () => createSchema(t).pick(fields),
    onSubmit: (values, { setStatus }) => {
      setStatus(undefined);
      return onSubmit(values).catch(error =>
        setStatus(describeAuthError(error, t)),
      );
    },
  });
  const submitForm = () => formik.isSubmitting || formik.submitForm();

  return (
    <Surface>
      <AppText color="textSecondary">{intro}</AppText>
      {knownEmail && passwordField && fields.includes('email') && (
        <AppText color="textSecondary">
          {t('account.keptHidden', { email: knownEmail })}
        </AppText>
      )}
      {fields.includes('email') && (
        <TextField
          {...getTextFieldProps(formik, 'email')}
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={passwordField ? 'next' : 'send'}
          onSubmitEditing={
            passwordField ? () => passwordRef.current.focus() : submitForm
          }
        />
      )}
      {passwordField && (
        <PasswordField
          {...getTextFieldProps(formik, passwordField)}
          ref={passwordRef}
          isNew={isNewAccount}
          hint={
            isNewAccount
              ? t('account.signUp.passwordHint', PASSWORD_LIMIT)
              : undefined
          }
          onSubmitEditing={submitForm}
        />
      )}
      {children}
      {formik.status && <Notice text={formik.status} />}
      <PillButton
        label={formik.isSubmitting ? t('account.working') : submitLabel}
        disabled={formik.isSubmitting}
        onPress={submitForm}
      />
    </Surface>
  );
};

export default CredentialForm;
