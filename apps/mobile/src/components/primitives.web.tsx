import type { ReactElement } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';
import { baseStyles, domStyle } from './dom-styles';

// React Native for Web equips every view and text for gestures, measuring and ARIA. Most here are only styled,
// so they become bare elements, which are much cheaper to draw. Any other prop brings the full component.

const anySet = (props: object): boolean => Object.values(props).some((value) => value !== undefined);

export function Box(props: ViewProps): ReactElement {
  const { style, children, 'aria-hidden': hidden, ...others } = props;
  if (anySet(others)) return <View {...props} />;
  return (
    <div aria-hidden={hidden || undefined} {...domStyle([baseStyles.box, style])}>
      {children}
    </div>
  );
}

export function Words(props: TextProps): ReactElement {
  const { style, children, numberOfLines: lines, 'aria-hidden': hidden, ...others } = props;
  if (anySet(others)) return <Text {...props} />;
  const clamp =
    lines === 1 ? baseStyles.oneLine : lines && [{ WebkitLineClamp: lines }, baseStyles.someLines];
  return (
    <div dir="auto" aria-hidden={hidden || undefined} {...domStyle([baseStyles.words, clamp, style])}>
      {children}
    </div>
  );
}
