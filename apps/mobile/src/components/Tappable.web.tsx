import './Tappable.css';
import type { ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { dimmed } from '@/constants/theme';
import type { TappableProps } from './Tappable';

document.documentElement.style.setProperty('--pressed', String(dimmed.pressed));

/** A real button, whatever its role, so Space and Enter work it and the browser tracks the press. */
export function Tappable(props: TappableProps): ReactElement {
  // A browser is told the state by the aria props, and a phone by accessibilityState.
  const { style, onPress, accessibilityState, role = 'button', ...rest } = props;
  return createElement('button', {
    type: 'button',
    role,
    // Safari's Tab key passes over a button that does not ask for it.
    tabIndex: 0,
    onClick: () => onPress?.(),
    style: [style, rest.disabled && { opacity: dimmed.disabled }],
    ...rest,
  });
}
