import { router, useIsFocused, usePathname } from 'expo-router';
import { Component, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';

function CrashPage({ retry }: { readonly retry: () => void }) {
  const isToday = usePathname() === '/';
  const focused = useIsFocused();
  const hasLeft = useRef(false);
  // A tab stays mounted, so it gets another chance whenever the player comes back to it.
  useEffect(() => {
    if (!focused) hasLeft.current = true;
    else if (hasLeft.current) retry();
  }, [focused, retry]);

  return (
    <Page>
      <View style={styles.column}>
        <Text variant="title" level={1}>
          Something went wrong
        </Text>
        <Text>This screen could not be shown. Your letters, your streak and the pieces you placed are saved.</Text>
        {isToday ? (
          <Button label="Try again" onPress={retry} />
        ) : (
          <Button
            label="Back to Today"
            onPress={() => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'))}
          />
        )}
      </View>
    </Page>
  );
}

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

  private readonly retry = () => this.setState({ crashed: false });

  override render() {
    return this.state.crashed ? <CrashPage retry={this.retry} /> : this.props.children;
  }
}

/** Goes around each screen and inside its navigator, which has to outlive a crash to offer a way back. */
export function CrashBoundary({ children }: { readonly children: ReactNode }) {
  const { telemetry } = useServices();
  return <Catcher onCrash={(error) => telemetry.recordCrash(error)}>{children}</Catcher>;
}

const styles = StyleSheet.create({ column: { gap: 16, paddingTop: 96 } });
