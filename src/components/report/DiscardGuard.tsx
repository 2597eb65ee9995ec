import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';

/** While `isEnabled`, asks before a Close button, a swipe or Android's Back leaves the screen. */
export function DiscardGuard({ isEnabled, title }: { isEnabled: boolean; title: string }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={title}
      message="What you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
