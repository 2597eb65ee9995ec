import * as z from 'zod';

import { createPersistedStore } from './createPersistedStore';

const driveSettingsSchema = z.object({
  isSpeechEnabled: z.boolean(),
  /** Whether Drive mode asks for a vote after passing a report. */
  isVotePromptEnabled: z.boolean(),
});

export const useDriveSettingsStore = createPersistedStore<z.infer<typeof driveSettingsSchema>>(
  { name: 'driveSettings', version: 1, schema: driveSettingsSchema },
  () => ({ isSpeechEnabled: true, isVotePromptEnabled: true }),
);
