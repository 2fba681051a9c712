import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CrashReporter } from '~/services/CrashReporter';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

function CrashFallback({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <EmptyState
          icon="bandage-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.crash.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

/** Recovery remounts only `children`, so the store and the outbox above them keep every draft. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashFallback onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
