import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radius, size, space, type ToneName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Icon, IconTile, type IconName } from './Icon';
import { Box } from './primitives';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Text, type Ink } from './Text';

interface Headed {
  title?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Shown at the right of the title. */
  action?: ReactNode;
}

interface CardProps extends Headed {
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
  const Frame = onPress ? Tappable : Box;
  return (
    <Frame style={[styles.card, selected && styles.selected, style]} {...(onPress && { onPress })}>
      {title !== undefined && (
        <Row>
          {icon && <IconTile name={icon} tone={tone} size={32} />}
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Frame>
  );
}

/** A tile with one figure. */
export function Figure(
  props: Omit<CardProps, 'title'> & { label: string; value: string; hint?: string },
): ReactElement {
  const { label, value, hint, icon, tone, style, onPress } = props;
  return (
    <Card onPress={onPress} style={[{ flexGrow: 1, flexBasis: 'auto', padding: space.md }, style]}>
      <Row gap="md">
        {icon && <IconTile name={icon} tone={tone} />}
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
          {hint !== undefined && <Text variant="caption">{hint}</Text>}
        </Column>
      </Row>
    </Card>
  );
}

/** A label at the left and its value at the right. */
export function Fact(props: { label: string; value: string; total?: boolean; ink?: Ink }): ReactElement {
  const { label, value, total, ink } = props;
  return (
    <Row align="flex-start" justify="space-between" gap="md">
      <Text variant={total ? 'heading' : 'body'} ink={total ? 'strong' : 'muted'} style={{ flexShrink: 1 }}>
        {label}
      </Text>
      <Text
        variant={total ? 'heading' : 'strong'}
        ink={ink ?? (total ? 'navy' : 'strong')}
        align="right"
        style={{ maxWidth: '65%' }}
        selectable
      >
        {value}
      </Text>
    </Row>
  );
}

/** A row that opens something. `action` must not be pressable. */
export function LinkRow(props: Headed & { title: string; subtitle?: string; onPress(): void }): ReactElement {
  const { title, subtitle, icon, tone, action, onPress } = props;
  return (
    <Tappable onPress={onPress} style={{ minHeight: size.touch, justifyContent: 'center' }}>
      <Row gap="md">
        {icon && <IconTile name={icon} tone={tone} />}
        <Column gap="none" grow>
          <Text variant="strong">{title}</Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        </Column>
        {action}
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Tappable>
  );
}

/** A tinted message inside a page or a sheet. A red one is announced. */
export function Notice(props: Headed & { message?: string; children?: ReactNode }): ReactElement {
  const { title, message, icon = 'information-circle-outline', tone = 'amber', action, children } = props;
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      gap="md"
      style={{ backgroundColor, borderRadius: radius.tile, padding: space.md }}
    >
      <Icon name={icon} size={22} ink={tone} />
      <Column gap="xxs" grow>
        {title !== undefined && (
          <Text variant="strong" ink={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text>{message}</Text>}
        {children}
      </Column>
      {action}
    </Row>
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
