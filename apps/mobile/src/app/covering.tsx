import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** How a screen covers another. A phone's navigators hide the one below, and keep its place. */
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };
export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => children;
