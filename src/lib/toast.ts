import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import type { Action } from './action';

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  detail?: string;
  /** Defaults to `good`. */
  tone?: Tone;
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
  action?: Action;
  durationMs?: number;
}

/** Shows `content` in `ToastHost`, replacing the current toast, and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  const visibilityTime = content.durationMs ?? (content.action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS);
  Toast.show({ type: 'message', props: { content }, visibilityTime });
  AccessibilityInfo.announceForAccessibility([content.message, content.detail].filter(Boolean).join('. '));
}

export function hideToast(): void {
  Toast.hide();
}
