import { Component } from 'react';
import RecoveryPage from './RecoveryPage';

/** Offers a fresh start after a rendering error. The store lives outside React and is unaffected. */
class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <RecoveryPage
        textKey="common.recovery"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}

export default RenderErrorBoundary;
