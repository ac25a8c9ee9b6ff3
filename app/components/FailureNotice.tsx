import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordFailure } from '../notifications/failure-words';
import type { Failure } from '../outbox/types';
import type { Action } from './Button';
import { Notice } from './Notice';

/** Why the server refused a write. */
export function FailureNotice({ failure, action }: { failure: Failure; action?: Action }): ReactElement {
  const { i18n } = useTranslation();
  return <Notice tone="bad" icon="alert-circle" text={wordFailure(i18n, failure)} action={action} />;
}
