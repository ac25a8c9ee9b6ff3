import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { PdfProps } from '../../../device';
import { useTheme } from '../../../theme/theme';

const ZOOM = { least: 1, most: 4, step: 0.75 };

export function PdfPages(props: Pick<PdfProps, 'uri' | 'password' | 'onError'>): ReactElement {
  const { t } = useTranslation();
  const { views } = useTheme();
  const [pages, setPages] = useState<number>();
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(ZOOM.least);
  return (
    <View className="flex-1">
      <View className="flex-1 border-y border-divider bg-idle-tint px-2 pt-2">
        <views.Pdf {...props} zoom={zoom} onLoad={setPages} onPage={setPage} />
      </View>
      <View className="flex-row items-center gap-2 bg-card px-4 py-1">
        <View className="flex-1 items-start">
          {pages === undefined ? (
            <Spinner />
          ) : (
            <Text variant="caption" weight="medium" color="label" tabular>
              {t('pay.pdf.page', { page, pages })}
            </Text>
          )}
        </View>
        <IconButton
          icon="remove"
          label={t('common.zoomOut')}
          disabled={zoom <= ZOOM.least}
          onPress={() => setZoom(zoom - ZOOM.step)}
        />
        <IconButton
          icon="add"
          label={t('common.zoomIn')}
          disabled={zoom >= ZOOM.most}
          onPress={() => setZoom(zoom + ZOOM.step)}
        />
      </View>
    </View>
  );
}
