import type { ReactElement } from 'react';

import { Banner, Button } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import type { AccountForm } from './useAccountForm';

/** A form's button, below the refusal that belongs to no field. It is disabled while offline. */
export function SubmitButton({ form, label }: { form: AccountForm; label: string }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {form.errorMessage !== undefined && (
        <Banner tone="danger" icon="alert-circle-outline" message={form.errorMessage} />
      )}
      <Button
        label={label}
        isLoading={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
}
