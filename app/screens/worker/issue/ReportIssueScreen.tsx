import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftlark/core/limits';
import type { Shift } from '@shiftlark/core/rota/types';
import { issueFormSchema, type IssueForm } from '@shiftlark/core/team/schemas';
import { useIssueRecipient, useReportIssue } from '../../../api/issues';
import { directTo } from '../../../api/messages';
import { useShift } from '../../../api/shifts';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Phrases } from '../../../components/Phrases';
import { Unloaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useLastDefined } from '../../../hooks/use-last-defined';
import { useLeaveGuard } from '../../../hooks/use-leave-guard';
import { useTrySave } from '../../../hooks/use-try-save';
import { useAppNavigation, useParams } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { CategoryTiles } from './CategoryTiles';
import { ReportPhotos } from './ReportPhotos';

const STARTERS = ['first', 'second'] as const;

function ReportForm({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const recovered = useParams<'ReportIssue'>();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const recipient = useIssueRecipient();
  const report = useReportIssue();
  const trySave = useTrySave();
  const [shots, setShots] = useState(() => (recovered.shots ?? []).concat(recovered.shot ?? []));
  const { control, handleSubmit, formState } = useForm<IssueForm>({
    resolver: yupResolver(issueFormSchema),
    defaultValues: { description: '', ...recovered.form },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: description } = useController({ control, name: 'description' });
  const isBlank = description.value.trim() === '';
  const guard = useLeaveGuard(!isBlank || shots.length > 0, t('issues.leave', { returnObjects: true }));

  const send = handleSubmit(async (form) => {
    if (!(await trySave(report(shift, form, shots)))) return;
    guard.release();
    if (recipient) {
      navigation.replace('Thread', directTo(userId, recipient));
    } else {
      showToast({ tone: 'good', title: t('issues.saved'), body: t('issues.savedAdvice') });
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={t('issues.report')}
      footer={
        <Button icon="paper-plane" label={t('issues.send')} busy={formState.isSubmitting} onPress={send} />
      }
    >
      <CategoryTiles
        value={category.value}
        onChange={category.onChange}
        error={formState.errors.category && t('issues.categoryMissing')}
      />
      <Field
        ref={description.ref}
        multiline
        label={t('issues.description')}
        value={description.value}
        onChangeText={description.onChange}
        limit={LIMITS.issueDescription.max}
        error={formState.errors.description && t('issues.descriptionLength', LIMITS.issueDescription)}
      />
      {category.value && isBlank && (
        <Phrases
          phrases={STARTERS.map((starter) => t(`issues.starters.${category.value}.${starter}`))}
          onChoose={(phrase) => description.onChange(`${phrase} `)}
        />
      )}
      <ReportPhotos
        shiftId={shift.id}
        form={{ category: category.value, description: description.value }}
        shots={shots}
        onChange={setShots}
      />
      <Notice
        tone="info"
        icon="person"
        text={recipient ? t('issues.goesTo', { name: recipient.displayName }) : t('issues.goesToSupervisor')}
      />
      {guard.sheet}
    </Screen>
  );
}

export function ReportIssueScreen(): ReactElement {
  const { t } = useTranslation();
  const shift = useShift(useParams<'ReportIssue'>().shiftId);
  // The form stays, with its text, if the shift is taken from the worker while they write.
  const known = useLastDefined(shift.data);
  if (known) return <ReportForm shift={known} />;
  return (
    <Screen title={t('issues.report')}>
      <Unloaded query={shift} />
    </Screen>
  );
}
