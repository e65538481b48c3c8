import { ScrollView, StyleSheet } from 'react-native';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ModalFrame } from '../modal/ModalFrame';
import { ModalPortal } from '../modal/ModalHost';

/** Shows the prompt store's first dialog. */
export function DialogPresenter() {
  const dialog = useStoreSelection(useStores().prompts, (state) => state.dialogs.at(0));
  if (!dialog) return null;

  return (
    <ModalPortal>
      <ModalFrame
        label={dialog.title}
        position="center"
        onClose={dialog.dismiss}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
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

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    marginBottom: SPACING.xl,
    borderRadius: RADIUS.panel,
  },
  content: { padding: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
  title: { fontSize: 20, lineHeight: 27 },
  message: { marginBottom: SPACING.sm },
});
