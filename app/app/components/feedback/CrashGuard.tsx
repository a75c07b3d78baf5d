import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { EmergencyBanner } from './EmergencyBanner';

/** Stands in for a screen that failed to draw, so that the user is never left with a blank page. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View role="main" className="flex-1 justify-center gap-section p-gutter">
        <Text variant="title" heading={1}>
          That screen could not be shown
        </Text>
        <Text>What you saved is kept. If you were checking a medicine, treat it as not checked.</Text>
        <Button label="Start again" onPress={() => this.setState({ hasCrashed: false })} />
        <EmergencyBanner />
      </View>
    );
  }
}
