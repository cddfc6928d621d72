import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radius, size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ToastKind, ToastOptions } from '@/services/toast';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useBottomUsers } from './covered-bottom';

const ABOVE_BARS = 78;

const LOOKS = {
  success: { tone: 'green', icon: 'checkmark-circle' },
  error: { tone: 'red', icon: 'alert-circle' },
  info: { tone: 'blue', icon: 'notifications' },
} as const;

/** A wide screen has its buttons at the right. */
const besideSidebar = { alignSelf: 'flex-start', marginLeft: size.sidebar + space.xl } as const;

function ToastCard({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const { wide } = useLayout();
  if (!isVisible) return null;
  const { tone, icon } = LOOKS[type as ToastKind];
  const { detail, action } = props;
  const frame = {
    width: '92%',
    maxWidth: size.listPane,
    minHeight: 52,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: theme.border,
    borderLeftWidth: 5,
    borderLeftColor: theme.tones[tone].solid,
    borderRadius: radius.tile,
    backgroundColor: theme.card,
    boxShadow: theme.floatingShadow,
  } as const;
  return (
    <Row role="alert" style={[frame, wide && besideSidebar]}>
      {(wide || !action) && <Icon name={icon} size={22} ink={tone} />}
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

/** Toasts float above the tab bar or a screen's buttons, so that those and the header stay within reach. */
export function Toasts(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const bottomTaken = useBottomUsers(({ count }) => count > 0);
  return (
    <Toast
      config={config}
      position={bottomTaken ? 'top' : 'bottom'}
      topOffset={top + 6}
      bottomOffset={bottom + ABOVE_BARS}
    />
  );
}
