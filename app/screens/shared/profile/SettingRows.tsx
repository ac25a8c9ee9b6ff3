import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushEnabled } from '../../../api/account';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Row } from '../../../components/Row';
import { useLanguage } from '../../../hooks/use-formats';
import { useTrySave } from '../../../hooks/use-try-save';
import { usePreferences } from '../../../store/hooks';
import { LANGUAGE_NAMES, LanguageSheet } from '../LanguageSheet';

export function PushRow(): ReactElement {
  const { t } = useTranslation();
  const [enabled, setEnabled] = usePushEnabled();
  const trySave = useTrySave();
  return (
    <Row
      icon="notifications"
      title={t('profile.push')}
      subtitle={t('profile.pushHint')}
      control={{ role: 'switch', checked: enabled }}
      onPress={() => trySave(setEnabled(!enabled))}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { appearance, setAppearance } = usePreferences();
  const [choosing, setChoosing] = useState(false);
  const options = [
    { value: 'system', label: t('profile.followPhone'), icon: 'phone-portrait' },
    { value: 'light', label: t('profile.appearance.light'), icon: 'sunny' },
    { value: 'dark', label: t('profile.appearance.dark'), icon: 'moon' },
  ] as const;
  return (
    <>
      <Row
        icon="contrast"
        title={t('profile.appearance.title')}
        subtitle={options.find(({ value }) => value === appearance)?.label}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        open={choosing}
        title={t('profile.appearance.title')}
        options={options}
        value={appearance}
        onChange={setAppearance}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="globe"
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[useLanguage()]}
        onPress={() => setChoosing(true)}
      />
      <LanguageSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
