import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getServices } from '../../state/serviceRegistry';
import type { Action } from '../Button';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps extends PropsWithChildren {
  secondaryAction?: Action;
}

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Replaces `children` with an error state and a retry button when rendering them throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  componentDidCatch(error: unknown): void {
    getServices().logger.logError(error);
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;

    return (
      <Screen>
        <View style={styles.content}>
          <ErrorState
            error={failure.error}
            onRetry={() => this.setState({ failure: null })}
            secondaryAction={this.props.secondaryAction}
          />
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
