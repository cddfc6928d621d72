import type { ComponentProps, ReactElement } from 'react';
import { Text } from './Text';

export interface HeadlineProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'ink' | 'align'> {
  children: string;
}

/** A large amount, as wide as its column. It shrinks to fit, because one that is broken or cut reads as another. */
export function Headline(props: HeadlineProps): ReactElement {
  return <Text adjustsFontSizeToFit numberOfLines={1} style={{ alignSelf: 'stretch' }} {...props} />;
}
