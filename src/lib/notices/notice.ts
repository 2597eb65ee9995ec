import type { ToastContent } from '@/lib/toast';

/** A toast about something that the user did not cause. */
export interface Notice extends ToastContent {
  /** Notices with the same key are shown once. */
  key: string;
  durationMs: number;
}
