import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  text?: string;
  confirm: Action & { variant?: 'primary' | 'danger'; busy?: boolean };
  cancelLabel?: string;
}

export function ConfirmSheet({
  text,
  confirm,
  cancelLabel,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {text !== undefined && <Text color="label">{text}</Text>}
      {children}
      <View className="gap-2 pt-2">
        <Button {...confirm} />
        <Button variant="quiet" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
