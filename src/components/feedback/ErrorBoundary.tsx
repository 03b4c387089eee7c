import { Component, type ReactNode } from 'react';

type ErrorBoundaryProps = {
  onError: (error: unknown) => void;
  renderFallback: (resetError: () => void) => ReactNode;
  children: ReactNode;
};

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
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
