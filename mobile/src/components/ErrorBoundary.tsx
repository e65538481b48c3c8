import { mdiAlertOutline } from '@mdi/js';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces the screens after a render error. Guidance and recording go on in their stores. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onReload={() => this.setState({ hasError: false })} />;
  }
}

function RenderFailure({ onReload }: { onReload: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon={mdiAlertOutline}
        title={t('common.renderFailure.title')}
        message={t('common.renderFailure.message')}
      >
        <Button label={t('common.renderFailure.reload')} onPress={onReload} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
