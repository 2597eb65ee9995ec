import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { Text } from './Text';

interface DataCardProps {
  title: string;
  icon: IconName;
  /** A `FreshnessBadge` or a `RatingBadge`. */
  badge?: ReactNode;
  children: ReactNode;
}

export function DataCard({ title, icon, badge, children }: DataCardProps): ReactElement {
  return (
    <ListGroup>
      <View style={styles.header}>
        <Icon name={icon} size={18} />
        <Text role="heading" weight="semiBold" style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
