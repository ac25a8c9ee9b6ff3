import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/use-formats';
import { LANGUAGE_NAMES, LanguageSheet } from '../shared/LanguageSheet';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const language = LANGUAGE_NAMES[useLanguage()];
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        label={t('profile.languageIs', { language })}
        onPress={() => setChoosing(true)}
        className="flex-row items-center gap-1.5 self-end rounded-full border border-divider bg-card px-4"
      >
        <Icon name="globe" size={20} color="label" />
        <Text variant="caption" weight="semibold" color="label">
          {language}
        </Text>
        <Icon name="chevron-down" size={16} color="label" />
      </Touchable>
      <LanguageSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
