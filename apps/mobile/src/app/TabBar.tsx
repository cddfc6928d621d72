import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { DestinationName } from './destinations';
import { NavItem } from './NavItem';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  if (useLayout().wide) return null;
  const bar = {
    backgroundColor: theme.card,
    borderTopWidth: 1,
    borderColor: theme.border,
    paddingBottom: insets.bottom,
  };
  return (
    <Row role="navigation" aria-label={t('common.nav.main')} gap="none" style={bar}>
      {state.routes.map(({ key, name, params }, index) => (
        <NavItem
          key={key}
          place="tabs"
          name={name as DestinationName}
          current={index === state.index}
          onPress={() => navigation.navigate(name, params)}
        />
      ))}
    </Row>
  );
}
