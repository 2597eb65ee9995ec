import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { FormScreen } from '@/components/ui';

/** A `FormScreen` whose only text field, the note, is at its end, which it scrolls to when the keyboard opens. */
export function ReportFormScreen({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <FormScreen
      footer={footer}
      scrollViewRef={scrollViewRef as RefObject<ScrollView>}
      // On Android the scroll view shrinks only after `keyboardDidShow`.
      onLayout={() => Keyboard.isVisible() && scrollViewRef.current?.scrollToEnd()}
    >
      {children}
    </FormScreen>
  );
}
