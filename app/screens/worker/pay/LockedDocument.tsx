import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayDocument } from '@shiftlark/core/pay/types';
import { Button, type Action } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Figures } from './Figures';

interface LockedDocumentProps {
  document: PayDocument;
  share: Required<Action>;
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

/** The password only ever goes to the PDF view: it is neither saved nor sent. */
export function LockedDocument({ document, share, wasWrong, onSubmit }: LockedDocumentProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const submit = (): void => onSubmit(typed);
  return (
    <Screen
      title={t(`pay.kinds.${document.kind}`)}
      action={share}
      footer={<Button icon="lock-open" label={t('pay.pdf.unlock')} onPress={submit} />}
    >
      <Figures document={document} />
      <Notice tone="info" icon="lock-closed" text={t('pay.pdf.locked')} />
      <Field
        label={t('pay.pdf.password')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        secureTextEntry
        autoFocus={wasWrong}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        error={wasWrong && typed === '' ? t('pay.pdf.wrongPassword') : undefined}
      />
    </Screen>
  );
}
