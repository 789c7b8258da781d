import { Component, type PropsWithChildren } from 'react';

import { CrashView } from './CrashView';

type ErrorBoundaryProps = PropsWithChildren<{ onRestart(): void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly restartApp = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashView onRestart={this.restartApp} /> : this.props.children;
  }
}
