import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { displayNameSchema } from '../../domain/accountForms';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useUpdateProfileMutation } from '../../hooks/auth/useProfile';
import { DisplayNameField } from './AccountFields';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

export function DisplayNameForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: updateProfile } = useUpdateProfileMutation();
  const form = useAccountForm({
    schema: displayNameSchema,
    defaultValues: { displayName: useCurrentUser()?.displayName ?? '' },
    onSubmit: (values) => updateProfile(values).then(onSaved),
  });
  return (
    <>
      <DisplayNameField form={form} autoFocus />
      <SubmitButton form={form} label={t('auth.saveName')} />
    </>
  );
}
