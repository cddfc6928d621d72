import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The key that a browser's Pressable ignores for a role, although users expect it to work. */
const MISSED_KEYS: Partial<Record<Role, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

const clickOn =
  (key: string) =>
  (event: KeyboardEvent<HTMLElement>): void => {
    if (event.key !== key) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  };

/** Anything that can be pressed, and shows it. Never put one inside another. */
export function Tappable({ style, disabled, ...rest }: TappableProps): ReactElement {
  const missedKey = rest.role && MISSED_KEYS[rest.role];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
      {...(missedKey && { onKeyDown: clickOn(missedKey) })}
      {...rest}
    />
  );
}
