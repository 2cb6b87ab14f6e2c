import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/ui';
import { useLanguage } from '../../hooks/app/useLanguage';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useUpdateProfileMutation } from '../../hooks/auth/useProfile';
import { type Language, LANGUAGES } from '../../i18n';
import { useAppDispatch } from '../../store';
import { setLanguage } from '../../store/preferencesSlice';

export function LanguageSelector(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { mutate: updateProfile } = useUpdateProfileMutation();

  function selectLanguage(language: Language): void {
    dispatch(setLanguage(language));
    // The device's setting decides every text, so a failed update needs no message.
    if (user) updateProfile({ language });
  }

  return (
    <SegmentedControl
      options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
      value={useLanguage()}
      onChange={selectLanguage}
    />
  );
}
