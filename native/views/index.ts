import { useWindowDimensions } from 'react-native';
import type { DeviceViews } from '../../app/device';
import { platform, settings } from '../settings';
import { PdfView } from './PdfView';
import { AndroidPicker, IosPicker } from './Pickers';
import { StreetMap } from './StreetMap';

export const views: DeviceViews = {
  // On Android, mounting a map without a key ends the app.
  Map: platform === 'ios' || settings.hasGoogleMapsKey ? StreetMap : null,
  Pdf: PdfView,
  Picker: platform === 'ios' ? IosPicker : AndroidPicker,
  useTextScale: () => useWindowDimensions().fontScale,
};
