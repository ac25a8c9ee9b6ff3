import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@shiftlark/core/account/types';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { usePreferences } from '../../store/hooks';

/** Each in its own language, so that a worker finds theirs whatever the app is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  es: 'Español',
};

export function LanguageSheet(sheet: { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  return (
    <ChoiceSheet
      {...sheet}
      title={t('profile.language')}
      options={[
        { value: null, label: t('profile.followPhone') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={language}
      onChange={setLanguage}
    />
  );
}
