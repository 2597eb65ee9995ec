import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { closeScreen } from '@/lib/navigation';

/** The header button of a modal screen. */
export function CloseButton({ color }: { color?: string }): ReactElement {
  return <IconButton icon="close" label="Close" color={color} onPress={closeScreen} />;
}
