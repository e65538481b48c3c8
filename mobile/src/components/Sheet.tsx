import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame } from './modal/ModalFrame';
import { ModalPortal } from './modal/ModalHost';
import { Row } from './Row';
import { ScreenFooter, ScrollContent } from './Screen';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. Its content receives props one render late, so the
 * state of a controlled text input must live in a component inside the sheet.
 */
export function Sheet({ title, onClose, footer, hasOwnScroll, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalPortal>
      <ModalFrame
        label={title}
        position="flex-end"
        onClose={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={mdiClose} label={t('common.close')} onPress={onClose} />
        </Row>
        {hasOwnScroll ? children : <ScrollContent>{children}</ScrollContent>}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </ModalFrame>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  title: { flex: 1, marginVertical: SPACING.sm },
});
