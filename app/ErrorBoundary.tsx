import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from './FailureScreen';

type ErrorBoundaryState = { hasFailed: boolean; error: unknown };

/** Drafts and records are in SQLite, so mounting the screens again loses nothing. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false, error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasFailed: true, error };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        error={this.state.error}
        onRetry={() => this.setState({ hasFailed: false, error: null })}
      />
    );
  }
}
