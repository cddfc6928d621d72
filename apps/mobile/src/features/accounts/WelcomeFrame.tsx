import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card, Column, Logo, Row, Text } from '@/components';
import { radius, size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { themedStyles, useTheme } from '@/hooks/useTheme';

/** The page for those who have no business yet, and so no tabs or sidebar. */
export function WelcomeFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <LinearGradient colors={useTheme().heroGradient} end={{ x: 1, y: 1 }} style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="xl" style={styles.column}>
              <Column gap="sm" align="center">
                <Row wrap gap="md" justify="center">
                  <Logo size={wide ? 56 : 40} />
                  <Text variant={wide ? 'display' : 'hero'} ink="onHeader" align="center">
                    {t('common.appName')}
                  </Text>
                </Row>
                <Text ink="onHeaderMuted" align="center">
                  {t('accounts.tagline')}
                </Text>
              </Column>
              <Card style={[styles.card, wide && styles.roomy]}>
                <Text variant="hero" role="heading" aria-level={1}>
                  {title}
                </Text>
                {children}
              </Card>
            </Column>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = themedStyles(() => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  column: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  card: { borderRadius: radius.sheet, paddingVertical: space.xl },
  roomy: { paddingHorizontal: space.xxl, paddingVertical: space.xxl },
}));
