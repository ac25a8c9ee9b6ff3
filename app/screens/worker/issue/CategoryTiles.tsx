import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ISSUE_CATEGORIES, type IssueCategory } from '@shiftlark/core/team/types';
import { CARD_SHADOW } from '@shiftlark/core/theme/tokens';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { Icon, IconCircle } from '../../../components/Icon';
import { useKeptInView } from '../../../components/PageScroll';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { CATEGORY_ICONS } from '../../shared/chat/category-icons';

interface CategoryTilesProps {
  value: IssueCategory | undefined;
  onChange: (category: IssueCategory) => void;
  error?: string;
}

export function CategoryTiles({ value, onChange, error }: CategoryTilesProps): ReactElement {
  const { t } = useTranslation();
  const frame = useKeptInView(false, error);
  return (
    <View ref={frame} className="gap-1.5">
      <FieldLabel label={t('issues.category')} />
      <View role="radiogroup" aria-label={t('issues.category')} className="flex-row flex-wrap gap-2">
        {ISSUE_CATEGORIES.map((category) => {
          const chosen = category === value;
          return (
            <View key={category} className="min-w-[30%] max-w-full grow">
              <Touchable
                role="radio"
                aria-checked={chosen}
                label={t(`issues.categories.${category}`)}
                onPress={() => onChange(category)}
                className={`items-center gap-1 rounded-card border-2 bg-card px-2 py-1.5 ${chosen ? 'border-brand-text' : 'border-card'}`}
                style={{ boxShadow: CARD_SHADOW }}
              >
                {chosen && (
                  <View className="absolute right-1 top-1">
                    <Icon name="checkmark-circle" size={20} color="brandText" solid />
                  </View>
                )}
                <IconCircle name={CATEGORY_ICONS[category]} />
                <Text variant="caption" weight="semibold" color={chosen ? 'brandText' : 'label'}>
                  {t(`issues.categories.${category}`)}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
