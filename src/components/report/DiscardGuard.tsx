import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, Sheet, SheetHeader } from '@/components/ui';

/**
 * While `isEnabled`, asks before a Close button, a swipe or Android's Back leaves the screen. It uses a sheet because
 * a native dialog and the modal screen under it would start two overlapping dismissals on iOS.
 */
export function DiscardGuard({ isEnabled, title }: { isEnabled: boolean; title: string }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <Sheet hasBackdrop hasBottomInset onClose={() => setBlockedAction(null)}>
      <SheetHeader title={title} subtitle="What you entered will be lost." />
      <Button variant="destructive" label="Discard" onPress={() => navigation.dispatch(blockedAction)} />
      <Button variant="secondary" label="Keep editing" onPress={() => setBlockedAction(null)} />
    </Sheet>
  );
}
