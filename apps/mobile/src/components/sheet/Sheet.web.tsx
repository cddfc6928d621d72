import { useEffect, useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { themedStyles } from '@/hooks/useTheme';
import { Row } from '../Stack';
import { SheetHeader, type SheetProps } from './SheetHeader';

/** Modal notes the focus too late when a field in the sheet takes it on opening, so it is noted while rendering. */
function FocusReturn(): null {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
  return null;
}

/** A browser needs a focus trap and Escape more than a drag gesture, and is spared the gesture libraries. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible, title, onClose, children, footer, steady } = props;
  const styles = useStyles();
  const { wide } = useLayout();
  if (!visible) return null;
  return (
    <>
      <FocusReturn />
      <Modal transparent aria-label={title} onRequestClose={onClose}>
        <View style={[styles.scrim, wide && styles.centred]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View style={[styles.panel, wide && styles.dialog, steady && styles.steady]}>
            <View style={styles.margins}>
              <SheetHeader {...props} />
            </View>
            <ScrollView contentContainerStyle={[styles.margins, styles.content]}>{children}</ScrollView>
            {footer && (
              <Row wrap justify="flex-end" style={[styles.margins, styles.footer]}>
                {footer}
              </Row>
            )}
          </View>
        </View>
      </Modal>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '92%',
    gap: space.sm,
    paddingVertical: space.lg,
    backgroundColor: theme.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: size.dialog, borderRadius: radius.sheet, paddingHorizontal: space.sm },
  steady: { height: size.form },
  margins: { paddingHorizontal: space.lg },
  footer: { paddingTop: space.xs },
  content: { gap: space.md, paddingVertical: space.xs },
}));
