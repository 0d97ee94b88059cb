import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { Component, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createRenderer } from '@/viewer/renderer';
import type { ViewerSession } from '@/viewer/ViewerSession';

/** A phone whose graphics cannot start says nothing: the context just never comes. */
const CONTEXT_TIMEOUT_MS = 15_000;

interface Props {
  session: ViewerSession;
  onFailure: () => void;
}

/** The surface that the session is drawn on. A class, since only a class can catch the error of a browser with no GL. */
export class GlSurface extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };
  private contextTimer?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError(): GlSurface['state'] {
    return { hasFailed: true };
  }

  override componentDidMount(): void {
    this.contextTimer = setTimeout(this.props.onFailure, CONTEXT_TIMEOUT_MS);
  }

  override componentDidCatch(): void {
    this.props.onFailure();
  }

  override componentWillUnmount(): void {
    clearTimeout(this.contextTimer);
    this.stop();
  }

  /** Android calls this again with a new context whenever it has thrown the old one away. */
  private readonly start = (gl: ExpoWebGLRenderingContext): void => {
    const { session, onFailure } = this.props;
    clearTimeout(this.contextTimer);
    try {
      session.setRenderer(() => createRenderer(gl, onFailure));
    } catch {
      onFailure();
    }
  };

  private readonly stop = (): void => this.props.session.setRenderer();

  private readonly redraw = (): void => this.props.session.resize(this.props.session.viewport);

  override render(): ReactElement | null {
    if (this.state.hasFailed) return null;
    // Only a browser tells of a lost context, so the phone's types do not know this prop.
    const inBrowser = { onContextLost: this.stop };
    return (
      <GLView {...inBrowser} style={StyleSheet.absoluteFill} onContextCreate={this.start} onLayout={this.redraw} />
    );
  }
}
