import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { themedStyles } from '@/hooks/useTheme';
import { OfflineBanner } from './OfflineBanner';
import { OutOfDateBanner } from './OutOfDateBanner';
import { OVERLAP, ScreenHeader, type HeaderProps } from './ScreenHeader';
import { Column, Row } from './Stack';
import { SuspendedBanner } from './SuspendedBanner';
import { useBottomOfScreen } from './toast/covered-bottom';

interface ScreenProps extends HeaderProps {
  /** A card or segments that reach up over the banner. It does not scroll, so keep it short. */
  overlap?: ReactNode;
  /** Search and filters, fixed above the content. */
  toolbar?: ReactNode;
  /** The main buttons, fixed at the bottom. */
  footer?: ReactNode;
  /** "page" and the narrower "form" scroll with margins; "fill" is for a List or a split view. */
  body?: 'page' | 'form' | 'fill';
  children: ReactNode;
}

/** In a zoomed or short browser window a list's header and filters scroll away, so the list keeps its room. */
const zoomable = Platform.select({
  web: {
    page: { overflowX: 'hidden', overflowY: 'auto' } as object,
    column: { minHeight: size.shortestPage },
  },
});

export function Screen({
  overlap,
  toolbar,
  footer,
  body = 'page',
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { wide, desktop, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);
  const zoomed = body === 'fill' && (overlap || toolbar) && !footer ? zoomable : undefined;
  const aboveTabBar = header.level === 'tab' && !wide;
  useBottomOfScreen(focused && aboveTabBar && Boolean(footer));
  const margins = { paddingHorizontal: gutter };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, zoomed?.page]}>
      <View style={[styles.column, zoomed?.column, { marginBottom: aboveTabBar ? 0 : insets.bottom }]}>
        <ScreenHeader {...header} overlapped={Boolean(overlap)} />
        {overlap && (
          <View style={{ marginTop: -OVERLAP, paddingHorizontal: gutter + (desktop ? space.lg : 0) }}>
            {overlap}
          </View>
        )}
        {focused && <OfflineBanner />}
        {focused && <OutOfDateBanner />}
        {focused && <SuspendedBanner />}
        {toolbar && (
          <Column gap="xs" style={[margins, styles.toolbar]}>
            {toolbar}
          </Column>
        )}
        {body === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[margins, styles.content, body === 'form' && styles.form]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={styles.footer}>
            <Row wrap justify="flex-end" style={[margins, body === 'form' && styles.form]}>
              {footer}
            </Row>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  column: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  fill: { flex: 1, minWidth: 0 },
  toolbar: { paddingTop: space.md, paddingBottom: space.xs },
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
  form: { width: '100%', maxWidth: size.form, alignSelf: 'center' },
  footer: {
    paddingVertical: space.md,
    backgroundColor: theme.card,
    borderTopWidth: 1,
    borderColor: theme.border,
  },
}));
