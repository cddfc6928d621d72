import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

// React Native for Web equips every view and text for gestures, measuring and ARIA. Most here are only styled,
// so they become bare elements, which mount several times faster. Any other prop brings the full component.

/** Calling the web's StyleSheet gives the class names and the inline rest. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

const reset = { border: '0 solid', boxSizing: 'border-box', position: 'relative' };
// A key that ends in $raw becomes one class, which every other style overrides.
const css: Record<string, object> = {
  box$raw: {
    ...reset,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  words$raw: {
    ...reset,
    display: 'inline',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  someLines: { maxWidth: '100%', overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
};
const base = StyleSheet.create(css);

const anySet = (props: object): boolean => Object.values(props).some((value) => value !== undefined);

export function Box(props: ViewProps): ReactElement {
  const { style, children, 'aria-hidden': hidden, ...others } = props;
  if (anySet(others)) return <View {...props} />;
  const [className, inline] = resolve([base.box$raw, style]);
  return (
    <div aria-hidden={hidden || undefined} className={className} style={inline ?? undefined}>
      {children}
    </div>
  );
}

export function Words(props: TextProps): ReactElement {
  const { style, children, numberOfLines: lines, 'aria-hidden': hidden, ...others } = props;
  if (anySet(others)) return <Text {...props} />;
  const clamp = lines === 1 ? base.oneLine : lines && [{ WebkitLineClamp: lines }, base.someLines];
  const [className, inline] = resolve([base.words$raw, clamp, style]);
  return (
    <div dir="auto" aria-hidden={hidden || undefined} className={className} style={inline ?? undefined}>
      {children}
    </div>
  );
}
