import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { DURATION_MS } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';

import { useSystemTheme } from './paper-theme';
import { useSetOpenSheetCount } from './screen';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

export type BottomSheetProps = SheetPanelProps;

/**
 * A panel that slides up over its Screen. It is not a native modal, so a picker, the share sheet or another
 * sheet can open while it closes. Its content is mounted only while it shows.
 *
 * Keep a text field's state in a component inside the sheet: props reach the content one render late, which
 * makes the cursor of a field controlled from outside jump.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const theme = useSystemTheme();
  const setOpenSheetCount = useSetOpenSheetCount();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useAndroidBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOpenSheetCount((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      setOpenSheetCount((count) => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeout = setTimeout(() => setIsMounted(false), DURATION_MS.long);
    return () => clearTimeout(timeout);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal theme={theme}>
      <SheetPanel {...props} />
    </Portal>
  );
}
