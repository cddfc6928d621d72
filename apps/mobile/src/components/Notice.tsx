import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Headed } from './Card';
import { ends } from './ends';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A tinted message inside a page or a sheet. A red one is announced. */
export function Notice(props: Headed & { message?: string; children?: ReactNode }): ReactElement {
  const { title, message, icon = 'information-circle-outline', tone = 'amber', action, children } = props;
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      gap="md"
      style={[ends.spacedRow, { backgroundColor, borderRadius: radius.tile, padding: space.md }]}
    >
      <Icon name={icon} size={22} ink={tone} />
      <Column gap="xxs" style={ends.words}>
        {title !== undefined && (
          <Text variant="strong" ink={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text>{message}</Text>}
        {children}
      </Column>
      {Boolean(action) && <View style={ends.figure}>{action}</View>}
    </Row>
  );
}
