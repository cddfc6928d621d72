import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastKind, ToastOptions } from '@/services/toast';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const LOOKS = {
  success: { tone: 'green', icon: 'checkmark-circle' },
  error: { tone: 'red', icon: 'alert-circle' },
  info: { tone: 'blue', icon: 'notifications' },
} as const;

function ToastCard({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  if (!isVisible) return null;
  const { tone, icon } = LOOKS[type as ToastKind];
  const { detail, action } = props;
  const edge = {
    borderWidth: 1,
    borderColor: theme.border,
    borderLeftWidth: 5,
    borderLeftColor: theme.tones[tone].solid,
  };
  const frame = {
    width: '92%',
    maxWidth: size.dialog,
    minHeight: 52,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  } as const;
  return (
    <Row
      role="alert"
      style={[
        frame,
        edge,
        { borderRadius: radius.tile, backgroundColor: theme.card, boxShadow: theme.shadow },
      ]}
    >
      <Icon name={icon} size={22} ink={tone} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={4}>
          {text1}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Button
          kind="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => hide()} />
    </Row>
  );
}

const card = (params: ToastConfigParams<ToastOptions>): ReactElement => <ToastCard {...params} />;
const config = { success: card, error: card, info: card };

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 6} />;
}
