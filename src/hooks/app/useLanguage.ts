import { getDeviceLanguage, type Language } from '../../i18n';
import { useAppSelector } from '../../store';

/** Returns the language that the user chose, or else the device's. */
export function useLanguage(): Language {
  return useAppSelector((state) => state.preferences.language) ?? getDeviceLanguage();
}
