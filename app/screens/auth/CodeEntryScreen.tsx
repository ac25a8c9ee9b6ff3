import { yupResolver } from '@hookform/resolvers/yup';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { verificationSchema } from '@shiftlark/core/account/schemas';
import { LIMITS } from '@shiftlark/core/limits';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { errorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Hero } from '../../components/Hero';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useCountdown } from '../../hooks/use-countdown';
import { useAuthActions } from '../../store/hooks';
import { EntryScreen, useCramped } from './EntryScreen';
import type { AuthRoutes } from './routes';
import { wordSignInError } from './sign-in-errors';

export function CodeEntryScreen({
  navigation,
  route,
}: StackScreenProps<AuthRoutes, 'CodeEntry'>): ReactElement {
  const { t } = useTranslation();
  const { identity, company, challengeId } = route.params;
  const { lookUp, verify } = useAuthActions();
  const cramped = useCramped();
  const { secondsLeft, restart } = useCountdown(LIMITS.resendWaitSeconds * SECOND_MS);
  const [refusal, setRefusal] = useState<unknown>(null);
  const [resending, setResending] = useState(false);
  const form = useForm({
    resolver: yupResolver(verificationSchema),
    defaultValues: { challengeId, code: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { isSubmitting } = form.formState;
  const expired = errorCode(refusal) === 'code_expired';

  const submit = form.handleSubmit(async (attempt) => {
    setRefusal(null);
    try {
      await verify(attempt);
    } catch (error) {
      setRefusal(error);
      // A code that the server never judged is still good for another try.
      const reason = errorCode(error);
      if (reason === 'wrong_code' || reason === 'code_expired') form.setValue('code', '');
    }
  });

  function type(code: string): void {
    if (isSubmitting) return;
    setRefusal(null);
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === LIMITS.signInCodeDigits) void submit();
  }

  async function resend(): Promise<void> {
    setResending(true);
    try {
      const challenge = await lookUp(identity);
      form.reset({ challengeId: challenge.challengeId ?? challengeId, code: '' });
      setRefusal(null);
      restart();
      showToast({ tone: 'good', title: t('signIn.resent') });
    } catch (error) {
      setRefusal(error);
    }
    setResending(false);
  }

  const resendButton = (
    <Button
      variant={expired ? 'primary' : 'quiet'}
      icon="mail"
      label={secondsLeft > 0 ? t('signIn.resendIn', { seconds: secondsLeft }) : t('signIn.resend')}
      disabled={secondsLeft > 0}
      busy={resending}
      onPress={resend}
    />
  );

  return (
    <EntryScreen
      footer={
        expired ? (
          resendButton
        ) : (
          <Button label={t('signIn.submit')} icon="log-in" busy={isSubmitting} onPress={submit} />
        )
      }
    >
      <View className="grow justify-center gap-4">
        <View>
          <Hero
            picture={!cramped && <CompanyLogo name={company.name} uri={company.logoUrl} size={80} />}
            title={t('signIn.checkEmail')}
            text={t('signIn.sentTo')}
          />
          <View className="flex-row flex-wrap items-center justify-center gap-x-3">
            <Text weight="semibold" className="text-center">
              {/* Lets a long address wrap after its @. */}
              {identity.email?.replace('@', '@\u200B')}
            </Text>
            <Touchable label={t('signIn.change')} onPress={navigation.goBack} className="justify-center">
              <Text weight="semibold" color="infoInk" className="underline">
                {t('signIn.change')}
              </Text>
            </Touchable>
          </View>
        </View>
        <CodeField
          ref={field.ref}
          label={t('signIn.code')}
          value={field.value}
          onChange={type}
          error={refusal ? wordSignInError(refusal, t) : fieldState.error && t('signIn.codeIncomplete')}
        />
        {!expired && resendButton}
      </View>
    </EntryScreen>
  );
}
