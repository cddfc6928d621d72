import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, ends, IconTile, Row, Text, type IconName } from '@/components';
import { space, type ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';

interface MoneyRowProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  /** Several stand side by side, and wrap one by one. */
  detail: string | string[];
  amount: string;
  /** The money did not move after all. */
  struck?: boolean;
  /** Shown under the amount. */
  children?: ReactNode;
  onPress(): void;
}

/** A row of any list of money: what it is at the left, and how much at the right. */
export function MoneyRow(props: MoneyRowProps): ReactElement {
  const { icon, tone, title, detail, amount, struck, children, onPress } = props;
  const { wide } = useLayout();
  return (
    <Card onPress={onPress} style={{ padding: space.md }}>
      <Row gap="md" style={ends.row}>
        {wide && <IconTile name={icon} tone={tone} />}
        <Column gap="xxs" style={ends.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Row gap="md" style={ends.row}>
            {[detail].flat().map((text) => (
              <Text key={text} variant="caption" style={styles.detail}>
                {text}
              </Text>
            ))}
          </Row>
        </Column>
        <Column gap="xxs" align="flex-end" style={ends.figure}>
          <Text
            variant="heading"
            ink={struck ? 'muted' : 'navy'}
            style={struck && { textDecorationLine: 'line-through' }}
          >
            {useFormat().money(amount)}
          </Text>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { maxWidth: '100%' } });
