import type { ComponentProps, ReactElement } from 'react';
import { Text } from './Text';

export interface FittedAmountProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'ink' | 'align'> {
  children: string;
}

/** An amount, as wide as its column. It shrinks to fit, because one that is broken or cut reads as another. */
export function FittedAmount(props: FittedAmountProps): ReactElement {
  return <Text adjustsFontSizeToFit numberOfLines={1} style={{ alignSelf: 'stretch' }} {...props} />;
}
