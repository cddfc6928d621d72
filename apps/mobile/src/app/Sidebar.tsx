import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Logo, Row, Text } from '@/components';
import { size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Routes } from '@/lib/routes';
import { navigationRef, open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';
import { SIDEBAR_GROUPS } from './destinations';
import { NavItem } from './NavItem';
import { SCREENS } from './screens';

const followNavigation = (changed: () => void): (() => void) => navigationRef.addListener('state', changed);

function currentSection(): string | undefined {
  const name = navigationRef.isReady() ? (navigationRef.getCurrentRoute()?.name as keyof Routes) : undefined;
  return name && (SCREENS[name]?.under ?? name);
}

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const section = useSyncExternalStore(followNavigation, currentSection);
  return (
    <ScrollView
      role="navigation"
      aria-label={t('common.nav.main')}
      style={[styles.sidebar, { paddingTop: useSafeAreaInsets().top }]}
      contentContainerStyle={styles.content}
    >
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Column gap="none" grow>
          <Text variant="title" ink="navy">
            {t('common.appName')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {useSeller().businessName}
          </Text>
        </Column>
      </Row>
      {SIDEBAR_GROUPS.map(({ heading, names }) => (
        <Column key={heading} gap="xxs">
          <Text variant="tag" ink="muted" style={styles.heading}>
            {t(`common.nav.${heading}`)}
          </Text>
          {names.map((name) => (
            <NavItem
              key={name}
              place="sidebar"
              name={name}
              current={name === section}
              onPress={() => open(name)}
            />
          ))}
        </Column>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  sidebar: {
    width: size.sidebar,
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: theme.card,
    borderRightWidth: 1,
    borderColor: theme.border,
  },
  content: { padding: space.lg, gap: space.lg },
  brand: { paddingVertical: space.sm, paddingLeft: space.xs },
  heading: {
    textTransform: 'uppercase',
    letterSpacing: 1.2,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
}));
