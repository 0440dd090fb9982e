import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { resetSessionStores } from '../../store/userStore';
import { ErrorState, Screen } from '../common';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render. Retry drops saved lists, a likely cause; drafts stay. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  retryRender = (): void => {
    resetSessionStores();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen hasBottomInset>
        <ErrorState message={i18n.t('errors.unknown')} onRetry={this.retryRender} />
      </Screen>
    );
  }
}
