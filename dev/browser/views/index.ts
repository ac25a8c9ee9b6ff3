import { useSyncExternalStore } from 'react';
import type { DeviceViews } from '../../../app/device';
import type { FakePhone } from '../../stand-ins/phone';
import { HAS_MAP } from '../settings';
import { GridMap } from './GridMap';
import { PdfPages } from './PdfPages';
import { PickerDialog } from './PickerDialog';

export function browserViews(phone: FakePhone): DeviceViews {
  return {
    Map: HAS_MAP ? GridMap : null,
    Pdf: PdfPages,
    Picker: PickerDialog,
    useTextScale: () => useSyncExternalStore(phone.subscribe, () => phone.state().textScale),
  };
}
