import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyView } from '@/components/ui/EmptyView';
import { explainFailure } from '@/lib/db/problems';
import { RECORDS_KEY } from '@/lib/db/records';
import { queries } from '@/lib/queries';
import { Frame } from './Frame';

interface FaultProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FullScreenFault({ title, message, onRetry }: FaultProps) {
  return (
    <Frame>
      <ScrollView contentContainerStyle={styles.centred}>
        <EmptyView
          icon="alert-circle-outline"
          tone="bad"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollView>
    </Frame>
  );
}

/** Keeps a fault to the screen that has it. Records are on disk already, so nothing is lost. */
export class FaultBoundary extends Component<{ children: ReactNode }, { cause?: string }> {
  override state: { cause?: string } = {};

  static getDerivedStateFromError(error: unknown) {
    return { cause: explainFailure(error) };
  }

  private retry = () => {
    queries.removeQueries({
      queryKey: [RECORDS_KEY],
      predicate: ({ state }) => state.status === 'error',
    });
    this.setState({ cause: undefined });
  };

  override render() {
    if (this.state.cause === undefined) return this.props.children;
    return (
      <FullScreenFault
        title="This screen ran into a problem"
        message={`Nothing that you saved was changed. ${this.state.cause}`}
        onRetry={this.retry}
      />
    );
  }
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
