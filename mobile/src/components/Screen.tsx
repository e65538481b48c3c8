import { mdiArrowLeft } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface TabScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title above the content. */
export function TabScreen({ title, actions, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap={0} style={[styles.header, styles.tabHeader]}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.3}
          style={[styles.title, isNarrow && styles.narrowTitle]}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </KeyboardAvoidingView>
  );
}

interface StackScreenProps extends TabScreenProps {
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** The frame of a pushed screen: a header with a back button, the content and a footer. */
export function StackScreen({ title, actions, footer, children }: StackScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.content, { paddingTop: insets.top }]}>
        <Row gap={SPACING.xs} style={styles.header}>
          <BackButton />
          <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </Row>
        <View style={styles.content}>{children}</View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function BackButton({ variant }: { variant?: 'floating' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={mdiArrowLeft}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={useStyles().footer}>{children}</View>;
}

/** The header of a screen with a map at its top: a floating back button, then `children`. */
export function MapHeader({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.mapHeader, { top: insets.top + SPACING.sm }]}>
      <BackButton variant="floating" />
      <Row style={styles.mapActions}>{children}</Row>
    </Row>
  );
}

/** Scrolling content with the standard margins and gaps. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      ref={useFocusedInputScroll()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, paddingHorizontal: SPACING.xs },
  tabHeader: { paddingLeft: SPACING.md, paddingTop: SPACING.sm, minHeight: 64 },
  mapHeader: {
    position: 'absolute',
    left: 12,
    right: 12,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  mapActions: { flexShrink: 1 },
  title: { flex: 1 },
  narrowTitle: { fontSize: 20, lineHeight: 27 },
  content: { flex: 1 },
  scrollContent: { padding: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
