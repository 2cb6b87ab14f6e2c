import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  type AccountFieldName,
  type AccountFormValues,
  FIELD_NAMES_BY_ERROR_CODE,
} from '../../domain/accountForms';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { getErrorCode } from '../../lib/apiError';
import { createFormResolver, type FormSchema } from '../../lib/formResolver';
import { playConfirmationHaptic } from '../../services/haptics';
import { getAuthErrorMessage } from './getAuthErrorMessage';

const EMPTY_VALUES: AccountFormValues = { email: '', password: '', code: '', displayName: '' };

interface AccountFormOptions<Values> {
  schema: FormSchema<Values>;
  defaultValues?: Partial<AccountFormValues>;
  /** A rejection is shown at its field, or else above the submit button. */
  onSubmit: (values: Values) => Promise<unknown>;
}

export interface AccountForm {
  control: Control<AccountFormValues, unknown, unknown>;
  getValue: (name: AccountFieldName) => string;
  focusField: (name: AccountFieldName) => void;
  submit: () => void;
  isSubmitting: boolean;
  /** The text of a refusal that belongs to no field. */
  errorMessage: string | undefined;
}

export function useAccountForm<Values extends Partial<AccountFormValues>>({
  schema,
  defaultValues,
  onSubmit,
}: AccountFormOptions<Values>): AccountForm {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { ...EMPTY_VALUES, ...defaultValues },
    resolver: createFormResolver<AccountFormValues, Values>(schema),
  });
  const { errors, isSubmitting } = formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
      playConfirmationHaptic();
    } catch (error) {
      const code = getErrorCode(error);
      const fieldName = FIELD_NAMES_BY_ERROR_CODE[code];
      if (fieldName && fieldName in schema) {
        setError(fieldName, { message: code }, { shouldFocus: true });
      } else {
        // The keyboard could cover the message.
        Keyboard.dismiss();
        setError('root', { message: getAuthErrorMessage(error, t) });
      }
    }
  }

  return {
    control,
    getValue: (name) => getValues(name),
    focusField: (name) => setFocus(name),
    // The keyboard's return key also submits, and it cannot be disabled as the button is.
    submit() {
      if (isOnline && !isSubmitting) void handleSubmit(sendValues)();
    },
    isSubmitting,
    errorMessage: errors.root?.message,
  };
}
