import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Tappable, Text, type IconName } from '@/components';
import { radius, size, space } from '@/constants/theme';
import { useBadges } from '@/hooks/useBadges';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { DESTINATIONS, type DestinationName } from './destinations';

interface NavItemProps {
  name: DestinationName;
  place: 'tabs' | 'sidebar';
  current: boolean;
  onPress(): void;
}

export function NavItem({ name, place, current, onPress }: NavItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone, badge } = DESTINATIONS[name];
  const badges = useBadges();
  const count = badge && badges[badge];
  const label = t(`common.nav.${name}`);
  const color = useTheme().tones[tone].solid;
  const glyph = (
    <Icon
      name={current ? icon : (`${icon}-outline` as IconName)}
      size={place === 'tabs' ? 24 : 21}
      color={color}
    />
  );
  const link = {
    role: 'link',
    'aria-label': count ? t('common.withCount', { label, count }) : label,
    'aria-current': current ? 'page' : undefined,
    accessibilityState: { selected: current },
    onPress,
  } as const;

  return place === 'tabs' ? (
    <Tappable {...link} style={styles.tab}>
      <View>
        {glyph}
        <Badge count={count} style={styles.tabBadge} />
      </View>
      <Text variant="tag" ink={current ? tone : 'muted'}>
        {label}
      </Text>
    </Tappable>
  ) : (
    <Tappable {...link} style={[styles.row, current && styles.currentRow]}>
      {glyph}
      <Text variant={current ? 'heading' : 'nav'} ink={current ? 'strong' : 'muted'} grow>
        {label}
      </Text>
      <Badge count={count} />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  tabBadge: { position: 'absolute', bottom: 12, left: 15 },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  currentRow: { backgroundColor: theme.selected },
}));
