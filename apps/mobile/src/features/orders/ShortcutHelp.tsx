import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, Sheet, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useShortcuts } from './useShortcuts';

const KEYS = [
  ['move', 'J', 'K'],
  ['select', 'X'],
  ['accept', 'A'],
  ['ship', 'S'],
  ['cancel', 'C'],
  ['print', 'P'],
  ['search', '/'],
] as const;

export function ShortcutList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm">
      {KEYS.map(([does, ...keys]) => (
        <Row key={does} gap="xs">
          <Text grow>{t(`orders.keys.${does}`)}</Text>
          {keys.map((key) => (
            <Text key={key} variant="label" align="center" style={styles.key}>
              {key}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function ShortcutsButton(): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  useShortcuts({ '?': () => setShown(true) });
  return (
    <>
      <IconButton kind="header" icon="help" label={t('orders.keys.title')} onPress={() => setShown(true)} />
      <Sheet visible={shown} title={t('orders.keys.title')} onClose={() => setShown(false)}>
        <ShortcutList />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  key: {
    minWidth: 28,
    paddingVertical: space.xs,
    borderRadius: radius.control / 2,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.selected,
  },
}));
