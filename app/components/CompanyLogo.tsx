import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from './Avatar';

interface CompanyLogoProps {
  name: string;
  uri: string | null;
  size: number;
}

export function CompanyLogo({ name, uri, size }: CompanyLogoProps): ReactElement {
  const { t } = useTranslation();
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (uri === null || uri === brokenUri) return <Avatar name={name} size={size} filled />;
  return (
    <View
      className="rounded-card border border-divider bg-plate"
      style={{ width: size, height: size, padding: size / 12 }}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={t('common.companyLogo', { name })}
        contentFit="contain"
        style={{ flex: 1 }}
        onError={() => setBrokenUri(uri)}
      />
    </View>
  );
}
