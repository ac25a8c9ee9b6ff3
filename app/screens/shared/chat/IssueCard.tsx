import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { movesForward } from '@shiftlark/core/team/issues';
import { ISSUE_STEPS } from '@shiftlark/core/team/types';
import { STATUS_LOOKS, statusOfIssue } from '@shiftlark/core/theme/statuses';
import type { IssueView } from '../../../api/chat-overlay';
import { useAdvanceIssue } from '../../../api/issues';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/ChoicePills';
import { IconCircle } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useTrySave } from '../../../hooks/use-try-save';
import { useAccount } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { PhotoTiles } from '../photos/PhotoTile';
import { CATEGORY_ICONS } from './category-icons';

/** `children` end the card. */
export function IssueCard({ issue, children }: { issue: IssueView; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { largeText } = useTheme();
  const advance = useAdvanceIssue();
  const trySave = useTrySave();
  const status = statusOfIssue(issue.status);
  const { tone } = STATUS_LOOKS[status];
  const awaited = issue.photoIds.length - issue.photos.length;
  // Apart from its reporter, only those who handle an issue are shown it here.
  const handles = user.isAdmin || issue.userId !== user.id;
  const steps = ISSUE_STEPS.filter((step) => handles && movesForward(issue.status, step));

  return (
    <Card stripe={tone}>
      <View className="flex-row gap-3">
        {!largeText && <IconCircle name={CATEGORY_ICONS[issue.category]} tone={tone} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="title">{t(`issues.categories.${issue.category}`)}</Text>
            <StatusChip status={status} />
          </View>
          <Text variant="caption" weight="medium" color="secondary">
            {issue.siteName}
          </Text>
        </View>
      </View>
      <Text selectable>{issue.description}</Text>
      {issue.photos.length > 0 && <PhotoTiles photos={issue.photos} quiet />}
      {awaited > 0 && (
        <Text variant="caption" color="secondary">
          {t('issues.photosAwaited', { count: awaited })}
        </Text>
      )}
      {steps.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {steps.map((step) => (
            <View key={step} className="max-w-full grow">
              <Pill
                icon={STATUS_LOOKS[step].icon}
                label={t(`issues.steps.${step}`)}
                onPress={() => trySave(advance(issue, step))}
              />
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}
