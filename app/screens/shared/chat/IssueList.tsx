import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IssueView } from '../../../api/chat-overlay';
import { useIssues } from '../../../api/issues';
import { directTo } from '../../../api/messages';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { QueryList } from '../../../components/QueryList';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { IssueCard } from './IssueCard';

function ListedIssue({ issue }: { issue: IssueView }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useAppNavigation();
  const formats = useFormats();
  // A new supervisor is not in the thread that the report went to, so they get their own with the reporter.
  const destination = [issue.userId, issue.recipientId].includes(userId)
    ? { threadId: issue.threadId }
    : directTo(userId, { id: issue.userId, displayName: issue.reporterName });

  return (
    <IssueCard issue={issue}>
      <Touchable
        label={null}
        onPress={() => navigation.navigate('Thread', destination)}
        className="-mb-3 flex-row flex-wrap content-center items-center gap-x-1 border-t border-divider py-2"
      >
        <Text variant="caption" color="secondary" className="grow">
          {t('common.byline', { name: issue.reporterName, when: formats.when(issue.createdAt) })}
        </Text>
        <Text variant="caption" weight="semibold" color="brandText">
          {t('issues.openThread')}
        </Text>
        <Icon name="chevron-forward" size={18} color="brandText" />
      </Touchable>
    </IssueCard>
  );
}

export function IssueList(): ReactElement {
  const { t } = useTranslation();
  const issues = useIssues();
  return (
    <QueryList
      reorders
      query={issues}
      empty={<EmptyState icon="checkmark-done" title={t('issues.empty')} text={t('issues.emptyAdvice')} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ListedIssue issue={item} />}
    />
  );
}
