import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';

interface PasswordFormProps {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

/** The password only ever goes to the PDF view: it is neither saved nor sent. */
export function PasswordForm({ wasWrong, onSubmit }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const submit = (): void => onSubmit(typed);
  return (
    <>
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
      <Button icon="lock-open" label={t('pay.pdf.unlock')} onPress={submit} />
    </>
  );
}
