import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';

interface CatcherProps {
  readonly onCrash: (error: unknown) => void;
  readonly children: ReactNode;
}

class Catcher extends Component<CatcherProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  /** A screen above the tabs is dismissed as it is. The tabs have nothing beneath them, so they start afresh. */
  private readonly backToToday = () => {
    if (router.canDismiss()) return router.dismissTo('/');
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <View style={styles.column}>
          <Text variant="title" level={1}>
            Something went wrong
          </Text>
          <Text>This screen could not be shown. Your letters, your streak and the pieces you placed are saved.</Text>
          <Button label="Back to Today" onPress={this.backToToday} />
        </View>
      </Page>
    );
  }
}

/** Goes around each screen and inside the navigator, which has to outlive a crash to offer a way back. */
export function CrashBoundary({ children }: { readonly children: ReactNode }) {
  const { telemetry } = useServices();
  return <Catcher onCrash={(error) => telemetry.recordCrash(error)}>{children}</Catcher>;
}

const styles = StyleSheet.create({ column: { gap: 16, paddingTop: 96 } });
