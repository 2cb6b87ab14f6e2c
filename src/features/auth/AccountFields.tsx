import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField, type TextFieldProps } from '../../components/ui';
import type { AccountFieldName } from '../../domain/accountForms';
import type { errors } from '../../i18n/en/errors';
import type { AccountForm } from './useAccountForm';

interface FieldProps {
  form: AccountForm;
  /** The field that the return key moves to. Without it, the key submits the form. */
  nextFieldName?: AccountFieldName;
  autoFocus?: boolean;
}

function AccountField({
  form,
  name,
  nextFieldName,
  ...props
}: FieldProps & TextFieldProps & { name: AccountFieldName }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(`errors.${error.message as keyof typeof errors}`)}
      enterKeyHint={nextFieldName ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={() => (nextFieldName ? form.focusField(nextFieldName) : form.submit())}
    />
  );
}

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountField
      {...props}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
    />
  );
}

export function PasswordField({ isNew, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <AccountField
      {...props}
      name="password"
      label={t(isNew ? 'auth.newPassword' : 'auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function CodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountField
      {...props}
      name="code"
      label={t('auth.code')}
      hint={t('auth.codeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function DisplayNameField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountField
      {...props}
      name="displayName"
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      autoCapitalize="words"
      autoComplete="nickname"
    />
  );
}
