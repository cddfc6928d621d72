import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { InSheet } from '../fields/BareInput';
import { Row } from '../Stack';
import { SheetHeader, type SheetProps } from './SheetHeader';

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

function OpenSheet(props: SheetProps): ReactElement {
  const { onClose, children, footer } = props;
  const modal = useRef<BottomSheetModal>(null);
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // `visible` alone decides: a sheet that is swiped away while its owner keeps it open comes back.
  const [dismissals, setDismissals] = useState(0);
  const wanted = useRef(false);
  useEffect(() => {
    wanted.current = true;
    modal.current?.present();
    return () => void (wanted.current = false);
  }, [dismissals]);
  function onDismiss(): void {
    // The library also reports the dismissal that follows unmounting.
    if (!wanted.current) return;
    onClose();
    setDismissals((count) => count + 1);
  }
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: theme.card, borderRadius: radius.sheet }}
      handleIndicatorStyle={{ backgroundColor: theme.controlBorder }}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: space.md,
          paddingHorizontal: space.lg,
          paddingBottom: space.lg + insets.bottom,
        }}
      >
        <InSheet value>
          <SheetHeader {...props} />
          {children}
          {footer && (
            <Row wrap justify="flex-end">
              {footer}
            </Row>
          )}
        </InSheet>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}
