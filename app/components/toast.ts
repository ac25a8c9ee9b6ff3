import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastMessage {
  tone: 'good' | 'info' | 'bad';
  title: string;
  body?: string;
}

let showsFailure = false;

/** News goes away by itself, so it must have another record. A failure may have none, and stays until the next press. */
export function showToast(message: ToastMessage): void {
  showsFailure = message.tone === 'bad';
  Toast.show({ props: message, autoHide: !showsFailure });
  AccessibilityInfo.announceForAccessibility([message.title, message.body].filter(Boolean).join('. '));
}

export function hideFailureToast(): void {
  if (showsFailure) Toast.hide();
  showsFailure = false;
}
