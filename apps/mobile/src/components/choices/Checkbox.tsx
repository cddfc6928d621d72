import type { ReactElement } from 'react';
import { size } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import type { ToggleProps } from './options';

/** A bare box for selecting rows; `label` is for screen readers. */
export function Checkbox({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={useStyles().target}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} ink={value ? 'navy' : 'muted'} />
    </Tappable>
  );
}

const useStyles = themedStyles(() => ({
  target: { minHeight: size.touch, minWidth: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
