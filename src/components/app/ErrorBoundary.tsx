import { Component, type ReactNode } from 'react';

import { resetCacheStores } from '../../store/userStores';
import { ErrorState, Screen } from '../common';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a tree that failed to render. Retry drops saved lists, a likely cause; drafts stay. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  retryRender = (): void => {
    resetCacheStores();
    this.setState({ error: null });
  };

  render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    return (
      <Screen hasBottomInset>
        <ErrorState error={this.state.error} onRetry={this.retryRender} />
      </Screen>
    );
  }
}
