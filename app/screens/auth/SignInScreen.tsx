import { yupResolver } from '@hookform/resolvers/yup';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { companyCodeField } from '@shiftlark/core/account/schemas';
import { email } from '@shiftlark/core/fields';
import { LIMITS } from '@shiftlark/core/limits';
import { errorCode } from '../../api/errors';
import { Button, IconButton } from '../../components/Button';
import { ChoicePills } from '../../components/ChoicePills';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Field } from '../../components/Field';
import { Hero } from '../../components/Hero';
import { Notice } from '../../components/Notice';
import { useAuth, useAuthActions } from '../../store/hooks';
import { useTheme } from '../../theme/theme';
import { EntryScreen, useCramped } from './EntryScreen';
import { LanguageButton } from './LanguageButton';
import { RingedLogo } from './RingedLogo';
import type { AuthRoutes, Identity } from './routes';
import { wordSignInError } from './sign-in-errors';

const QUESTIONS = {
  companyCode: {
    icon: 'business',
    schema: object({ answer: companyCodeField }),
    keyboard: { autoCapitalize: 'characters', autoComplete: 'off' },
  },
  email: {
    icon: 'mail',
    schema: object({ answer: email() }),
    keyboard: { autoCapitalize: 'none', autoComplete: 'email', inputMode: 'email' },
  },
} as const;

export function SignInScreen({ navigation, route }: StackScreenProps<AuthRoutes, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const { lookUp } = useAuthActions();
  const { largeText } = useTheme();
  const cramped = useCramped();
  const logoSize = cramped ? 56 : 104;
  const intro = cramped ? undefined : t('signIn.intro');
  const { known, company } = route.params ?? {};
  const [asked, setAsked] = useState<keyof Identity>(company ? 'email' : 'companyCode');
  const form = useForm({ resolver: yupResolver(QUESTIONS[asked].schema), defaultValues: { answer: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'answer' });
  const { error } = fieldState;

  const submit = form.handleSubmit(async ({ answer }) => {
    const identity = { ...known, [asked]: answer };
    try {
      const { workspace, challengeId } = await lookUp(identity);
      if (challengeId) navigation.push('CodeEntry', { identity, company: workspace, challengeId });
      else navigation.push('SignIn', { known: identity, company: workspace });
    } catch (refusal) {
      if (errorCode(refusal) === 'company_code_needed') navigation.push('SignIn', { known: identity });
      else form.setError('answer', { type: 'server', message: wordSignInError(refusal, t) });
    }
  });

  return (
    <EntryScreen
      footer={
        <Button
          label={t('common.continue')}
          icon="arrow-forward"
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {known ? (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      ) : (
        <LanguageButton />
      )}
      <View className="grow justify-center gap-4 pb-6">
        <Hero
          picture={
            company ? (
              <CompanyLogo name={company.name} uri={company.logoUrl} size={logoSize} />
            ) : (
              <RingedLogo size={logoSize} />
            )
          }
          title={company?.name ?? t('signIn.welcome')}
          text={known ? t(`signIn.${asked}.asked`) : intro}
        />
        {auth.status === 'signed_out' && auth.expired && !known && (
          <Notice tone="info" icon="information-circle" text={t('signIn.expired')} />
        )}
        {!known && (
          <ChoicePills
            fill
            label={t('signIn.method')}
            options={(['companyCode', 'email'] as const).map((value) => ({
              value,
              label: t(`signIn.${value}.label`),
              icon: QUESTIONS[value].icon,
            }))}
            value={asked}
            onChange={(method) => {
              setAsked(method);
              form.reset();
            }}
          />
        )}
        <Field
          key={asked}
          ref={field.ref}
          label={t(`signIn.${asked}.label`)}
          icon={QUESTIONS[asked].icon}
          placeholder={largeText ? undefined : t(`signIn.${asked}.placeholder`)}
          value={field.value}
          onChangeText={field.onChange}
          error={
            error &&
            (error.type === 'server' ? error.message : t(`signIn.${asked}.invalid`, LIMITS.companyCode))
          }
          autoFocus={Boolean(known)}
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
          {...QUESTIONS[asked].keyboard}
        />
      </View>
    </EntryScreen>
  );
}
