import { Component, type ContextType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { DependenciesContext, useDependencies } from '@/lib/dependencies';
import { removeQueryCaches } from '@/lib/queryCache';

import { StandalonePage } from './StandalonePage';

/** Reports a render error and offers to mount the app again, from its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  static contextType = DependenciesContext;

  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    (this.context as ContextType<typeof DependenciesContext>)?.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashPage onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashPage({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const { valueStore, reportError } = useDependencies();

  // Cached data may have caused the crash, and would cause it again. Drafts stay.
  async function restartApp(): Promise<void> {
    await removeQueryCaches(valueStore).catch(reportError);
    onRestart();
  }

  return (
    <StandalonePage>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: restartApp }}
      />
    </StandalonePage>
  );
}
