import { checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useIssues } from '../../api/issues';
import { countOf } from '../../format';
import { useSetUrlParams, useUrlDrawer } from '../../hooks/use-url-state';
import { Button } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { EmptyState } from '../../kit/EmptyState';
import { Notice } from '../../kit/Notice';
import { QueryState } from '../../kit/QueryState';
import { IssueCard } from './IssueCard';

export function OpenIssues(): ReactElement {
  const query = useIssues({ unresolved: true });
  const drawer = useUrlDrawer('issues');
  const setParams = useSetUrlParams();
  const issues = query.data ?? [];
  const [newest] = issues;
  return (
    <>
      {newest && (
        <Notice
          tone="warn"
          action={
            <Button
              size="small"
              label="Review issues"
              className="-my-1"
              onClick={() => drawer.open('open')}
            />
          }
        >
          <p className="truncate">
            <strong className="mr-1 font-semibold">{countOf(issues.length, 'open issue')}.</strong>{' '}
            {newest.siteName}: {newest.description}
          </p>
        </Notice>
      )}
      {drawer.id && (
        <Drawer title="Open issues" subtitle="Reported from your sites, newest first" onClose={drawer.close}>
          <QueryState query={query}>
            {() => (
              <div className="flex flex-col gap-3">
                {issues.map((issue) => (
                  <IssueCard
                    key={issue.id}
                    issue={issue}
                    onOpenShift={() =>
                      setParams({ issues: null, shift: issue.shiftId, person: issue.userId }, 'push')
                    }
                  />
                ))}
                {!newest && <EmptyState icon={checkmarkCircleOutline} title="Every issue is resolved" />}
              </div>
            )}
          </QueryState>
        </Drawer>
      )}
    </>
  );
}
