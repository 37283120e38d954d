import { Component, type ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  onError?: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ErrorState
          message="This screen could not be shown. Everything you have saved is still here."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
