import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  showToast('error', message);
}

export function showInfoToast(message: string): void {
  showToast('info', message);
}

export function reportSettingsError(request: Promise<void>): void {
  request.catch(() => showErrorToast('Couldn’t open Settings.'));
}
