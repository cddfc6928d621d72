import type { ButtonHTMLAttributes, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dimmed } from '@/constants/theme';
import { baseStyles, domStyle } from './dom-styles';
import type { TappableProps } from './Tappable';

// A StyleSheet cannot say :active. With no specificity, the first rule yields to every other style.
document.head.appendChild(document.createElement('style')).textContent = `
  :where(button) { margin: 0; padding: 0; background: none; color: inherit; font: inherit; text-align: inherit }
  button:enabled:active { opacity: ${dimmed.pressed} }
  button:disabled { opacity: ${dimmed.disabled}; cursor: default }`;

const pointer = StyleSheet.create({ own: { cursor: 'pointer', touchAction: 'manipulation' } as object }).own;

/** A real button, whatever its role, so Space and Enter work it and the browser tracks the press. */
export function Tappable(props: TappableProps): ReactElement {
  // A browser is told the state by the aria props, and a phone by accessibilityState.
  const { style, onPress, accessibilityState, role = 'button', ...rest } = props;
  return (
    <button
      type="button"
      role={role}
      // Safari's Tab key passes over a button that does not ask for it.
      tabIndex={0}
      onClick={() => onPress?.()}
      {...domStyle([baseStyles.box, pointer, style])}
      {...(rest as ButtonHTMLAttributes<HTMLButtonElement>)}
    />
  );
}
