import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/States';

interface State {
  crashed: boolean;
}

export class CrashGuard extends Component<PropsWithChildren, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen width="form">
        <ErrorState
          message="This screen could not be shown. Your answers are saved."
          onRetry={() => this.setState({ crashed: false })}
        />
      </Screen>
    );
  }
}
