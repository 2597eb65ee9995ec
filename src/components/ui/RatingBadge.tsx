import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { RATING_STYLES } from '@/constants/ratings';
import type { Rating } from '@/lib/api/generated';

import { StatusBadge } from './StatusBadge';

interface RatingBadgeProps extends Pick<ViewProps, 'style'> {
  rating: Rating | null;
}

export function RatingBadge({ rating, style }: RatingBadgeProps): ReactElement {
  return <StatusBadge {...RATING_STYLES[rating ?? 'unknown']} style={style} />;
}
