import { ScrollView } from 'react-native';
import { useStores } from '../../context/AppContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStoreSelection } from '../../hooks/useStoreState';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ModalFrame } from '../modal/ModalFrame';
import { ModalPortal } from '../modal/ModalHost';

/** Shows the prompt store's first dialog. */
export function DialogPresenter() {
  const dialog = useStoreSelection(useStores().prompts, (state) => state.dialogs.at(0));
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  if (!dialog) return null;

  return (
    <ModalPortal isDialog>
      <ModalFrame
        label={dialog.title}
        position="center"
        onClose={dialog.dismissDialog}
        style={[styles.dialog, isNarrow && styles.narrowDialog]}
      >
        <ScrollView contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {dialog.title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {dialog.message}
          </AppText>
          {dialog.buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </ScrollView>
      </ModalFrame>
    </ModalPortal>
  );
}

const useStyles = createStyleHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    marginBottom: SPACING.xl,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  narrowDialog: { width: '95%' },
  content: { padding: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
  narrowContent: { paddingHorizontal: SPACING.md },
  title: { fontSize: 20, lineHeight: 27 },
  message: { marginBottom: SPACING.sm },
}));
