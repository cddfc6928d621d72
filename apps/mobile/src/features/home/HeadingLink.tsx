import type { ReactElement } from 'react';
import { Button } from '@/components';
import { space } from '@/constants/theme';

/** The link beside a card's title. Its target is larger than the row, and reaches into the padding. */
export function HeadingLink(props: { label: string; name: string; onPress(): void }): ReactElement {
  const { label, name, onPress } = props;
  return (
    <Button kind="plain" label={label} aria-label={name} onPress={onPress} style={{ margin: -space.sm }} />
  );
}
