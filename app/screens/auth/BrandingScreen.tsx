import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Branding } from '@shiftlark/core/account/types';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Hero } from '../../components/Hero';
import { Spinner } from '../../components/Spinner';
import { EntryScreen } from './EntryScreen';

export function BrandingScreen({ branding: { name, logoUrl } }: { branding: Branding }): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryScreen>
      <View className="grow justify-center gap-6">
        <Hero
          picture={<CompanyLogo name={name} uri={logoUrl} size={104} />}
          title={name}
          text={t('signIn.loadingCompany')}
        />
        <Spinner size="large" />
      </View>
    </EntryScreen>
  );
}
