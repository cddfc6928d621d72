import type { ReactElement } from 'react';
import type { FittedAmountProps } from './FittedAmount';
import { Text } from './Text';

/** The mean width of an amount's characters in Poppins Bold, at its widest. */
const CHARACTER_EM = 0.62;

const column = { alignSelf: 'stretch', containerType: 'inline-size' } as const;

/** A browser does not fit text by itself, so the size is capped at each character's share of the column. */
export function FittedAmount({ children, ...text }: FittedAmountProps): ReactElement {
  const share = 100 / (children.length * CHARACTER_EM);
  return (
    <Text style={column} {...text}>
      <span style={{ fontSize: `min(1em, ${share}cqw)`, whiteSpace: 'nowrap' }}>{children}</span>
    </Text>
  );
}
