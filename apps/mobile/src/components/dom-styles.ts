import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

// For the browser's twins of the shared components, which draw bare elements.

const reset = { border: '0 solid', boxSizing: 'border-box', position: 'relative' };
// A key that ends in $raw becomes one class, which every other style overrides.
const css: Record<string, object> = {
  box$raw: {
    ...reset,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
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
const { box$raw: box, words$raw: words, oneLine, someLines } = StyleSheet.create(css);

/** What React Native's layout assumes of a view and of a text. */
export const baseStyles = { box, words, oneLine, someLines };

/** Calling the web's StyleSheet gives the class names and the inline rest. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

export function domStyle(styles: unknown[]): { className: string; style?: CSSProperties } {
  const [className, inline] = resolve(styles);
  return { className, style: inline ?? undefined };
}
