import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
  /** Omit it when text beside the spinner says what is happening. */
  accessibilityLabel?: string;
}

export function Spinner({
  size = 'small',
  color = 'onPrimaryContainer',
  accessibilityLabel,
}: SpinnerProps): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      size={size}
      color={colors[color]}
    />
  );
}
