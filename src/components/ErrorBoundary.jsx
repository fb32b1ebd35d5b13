import { Component } from "react";

/** Replaces `children` with `FallbackComponent` after a render error. Its `onReset` mounts them again. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => this.setState({ hasError: false });

  render() {
    const { FallbackComponent, children } = this.props;
    return this.state.hasError ? (
      <FallbackComponent onReset={this.resetError} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
