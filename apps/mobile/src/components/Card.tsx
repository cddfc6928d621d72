import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type ToneName } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { ends } from './ends';
import { IconTile, type IconName } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Headed {
  title?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Shown at the right of the title. */
  action?: ReactNode;
}

export interface CardProps extends Headed {
  children?: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  icon,
  tone,
  action,
  children,
  onPress,
  selected,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, selected && styles.selected, style]} {...(onPress && { onPress })}>
      {title !== undefined && (
        <Row style={ends.row}>
          {icon && <IconTile name={icon} tone={tone} size={32} />}
          <Text variant="heading" role="heading" aria-level={2} style={ends.shortWords}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    backgroundColor: theme.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.border,
    padding: space.lg,
    gap: space.md,
    boxShadow: theme.shadow,
  },
  selected: { borderColor: theme.primary, backgroundColor: theme.tones.navy.tint },
}));
