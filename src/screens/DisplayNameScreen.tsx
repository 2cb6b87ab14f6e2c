import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '../features/auth/AuthPage';
import { DisplayNameForm } from '../features/auth/DisplayNameForm';

/** The last step of a first sign-in with Google or Apple. */
export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
      <DisplayNameForm />
    </AuthPage>
  );
}
