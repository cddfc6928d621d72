import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Column } from '@/components';

// Left alone, a browser's stack takes a covered screen out of the layout, so its list forgets how far it was
// scrolled, and its tabs leave one in reach of the keyboard. Here both stay laid out, and are invisible.

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const invisible = { visibility: 'hidden' } as object;

function SeenWhileFocused({ children }: { children: ReactElement }): ReactElement {
  return (
    <Column gap="none" grow style={!useIsFocused() && invisible}>
      {children}
    </Column>
  );
}

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <SeenWhileFocused>{children}</SeenWhileFocused>
);
