import type { ReactElement, ReactNode } from 'react';
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { dimmed } from '@/constants/theme';

type Access =
  'role' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-expanded' | 'accessibilityState';

export interface TappableProps extends Pick<AccessibilityProps, Access> {
  'aria-current'?: 'page';
  onPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed, and shows it. Never put one inside another. */
export function Tappable({ style, disabled, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: dimmed.pressed },
        disabled && { opacity: dimmed.disabled },
      ]}
      {...rest}
    />
  );
}
