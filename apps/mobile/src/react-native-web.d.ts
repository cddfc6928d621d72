// The package ships no types. This is its one export that React Native lacks and the app uses.
declare module 'react-native-web' {
  import type { ReactElement } from 'react';
  export function unstable_createElement(tag: keyof HTMLElementTagNameMap, props: object): ReactElement;
}
