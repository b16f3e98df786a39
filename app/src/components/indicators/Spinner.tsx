import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {useColors} from '../../theme/useColors';

interface SpinnerProps {
  label: string;
}

export function Spinner({label}: SpinnerProps): ReactNode {
  const colors = useColors();
  // The native spinner ignores `aria-label`.
  return <ActivityIndicator accessible accessibilityLabel={label} color={colors.slate} />;
}
