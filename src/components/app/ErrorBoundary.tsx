import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../states/EmptyState';

interface ErrorBoundaryProps {
  /** Leaves the failed screen. Without it, the button renders the children again. */
  onLeave?(): void;
  children: ReactNode;
}

/** Turns an unexpected rendering error into a way back. Nothing is reported anywhere. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const { onLeave } = this.props;
    const onPress = onLeave ?? ((): void => this.setState({ hasFailed: false }));
    return (
      <View style={styles.container}>
        <Translation>
          {(t) => (
            <EmptyState
              icon="error-outline"
              title={t('states.crashTitle')}
              hint={t('states.crashHint')}
              action={{ label: t(onLeave ? 'common.back' : 'common.retry'), onPress }}
            />
          )}
        </Translation>
      </View>
    );
  }
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
