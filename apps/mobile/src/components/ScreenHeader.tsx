import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useBadges } from '@/hooks/useBadges';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { goBack, open } from '@/services/navigation';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has the logo, bell and gear; a sidebar section has Back on a phone only; a detail always has it. */
  level?: 'tab' | 'section' | 'detail';
  /** Leads the banner beside the sidebar. */
  icon?: IconName;
  /** Buttons of the kind "header" or "accent". A phone has room for one icon on a tab, and two elsewhere. */
  actions?: ReactNode;
}

/** How far a card reaches up over the banner. */
export const OVERLAP = 22;

function BellAndGear(): ReactElement {
  const { t } = useTranslation();
  const { unreadNotifications } = useBadges();
  return (
    <>
      <IconButton
        kind="header"
        icon="notifications-outline"
        label={t('common.nav.Notifications')}
        badge={unreadNotifications}
        onPress={() => open('Notifications')}
      />
      <IconButton
        kind="header"
        icon="settings-outline"
        label={t('common.nav.Settings')}
        onPress={() => open('Settings')}
      />
    </>
  );
}

export function ScreenHeader(props: HeaderProps & { overlapped: boolean }): ReactElement {
  const { title, subtitle, level = 'detail', icon, actions, overlapped } = props;
  const { t } = useTranslation();
  const { wide, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  const padding = wide ? space.lg : 10;
  const frame = {
    backgroundColor: useTheme().header,
    minHeight: size.header,
    paddingHorizontal: wide ? space.xl : space.md,
    paddingTop: padding + (wide ? 0 : top),
    paddingBottom: padding + (overlapped ? OVERLAP : 0),
  };
  const back = level === 'detail' || (level === 'section' && !wide);
  return (
    <Row
      style={[
        frame,
        wide && { marginHorizontal: gutter, marginTop: space.lg + top, borderRadius: radius.card },
      ]}
    >
      {back && <IconButton icon="arrow-back" ink="onHeader" label={t('common.back')} onPress={goBack} />}
      {!back && (wide ? icon && <Icon name={icon} size={28} ink="onHeader" /> : <Logo />)}
      <Column gap="none" grow style={{ marginLeft: space.xs }}>
        <Text
          variant={wide ? 'hero' : 'title'}
          ink="onHeader"
          role="heading"
          aria-level={1}
          numberOfLines={1}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" ink="onHeaderMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
      {level === 'tab' && <BellAndGear />}
    </Row>
  );
}
