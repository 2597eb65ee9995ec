import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { applyOpacity, colors, spacing } from '@/constants/theme';
import { parseAlertText, unwrapText, type TextBlock } from '@/lib/weather/alertText';

function Block({ kind, text }: TextBlock): ReactElement {
  if (kind === 'heading') {
    return (
      <Text role="heading" weight="semiBold" color={colors.accent} style={styles.heading}>
        {text}
      </Text>
    );
  }
  return (
    <View style={styles.paragraph}>
      {kind === 'listItem' && (
        <Text aria-hidden variant="paragraph" color={colors.accent}>
          •
        </Text>
      )}
      <Text selectable variant="paragraph" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function AlertText({ description }: { description: string }): ReactElement {
  const blocks = useMemo(() => parseAlertText(description), [description]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </View>
  );
}

export function AlertInstruction({ instruction }: { instruction: string }): ReactElement {
  return (
    <Card style={styles.instruction}>
      <Icon name="shield-check" color={colors.info} />
      <Text selectable style={styles.text}>
        {unwrapText(instruction)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, padding: spacing.xs },
  heading: { marginBottom: -spacing.sm },
  paragraph: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  instruction: { flexDirection: 'row', gap: spacing.md, backgroundColor: applyOpacity(colors.info, 0.14) },
});
