import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ISSUE_CATEGORIES, type IssueCategory } from '@shiftlark/core/team/types';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { Icon } from '../../../components/Icon';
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
  return (
    <View className="gap-1.5">
      <FieldLabel label={t('issues.category')} />
      <View role="radiogroup" aria-label={t('issues.category')} className="flex-row flex-wrap gap-2">
        {ISSUE_CATEGORIES.map((category) => {
          const chosen = category === value;
          const ink = chosen ? 'brandText' : 'label';
          return (
            <View key={category} className="min-w-[30%] max-w-full grow">
              <Touchable
                role="radio"
                aria-checked={chosen}
                label={t(`issues.categories.${category}`)}
                onPress={() => onChange(category)}
                className={`items-center gap-0.5 rounded-card border-2 p-2 ${chosen ? 'border-brand-text bg-brand-tint' : 'border-divider bg-card'}`}
              >
                <Icon name={CATEGORY_ICONS[category]} size={28} color={ink} solid={chosen} />
                <Text variant="caption" weight="semibold" color={ink}>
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
