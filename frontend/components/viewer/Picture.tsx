import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { Component, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { painterOn } from '@/viewer/painter';
import type { ViewerSession } from '@/viewer/ViewerSession';

/** A phone whose graphics cannot start says nothing: the context just never comes. */
const CONTEXT_PATIENCE_MS = 15_000;

interface Props {
  tour: ViewerSession;
  onFailure: () => void;
}

/** The surface that the tour is drawn on. A class, since only a class can catch the error of a browser with no GL. */
export class Picture extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };
  private patience?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError(): Picture['state'] {
    return { hasFailed: true };
  }

  override componentDidMount(): void {
    this.patience = setTimeout(this.props.onFailure, CONTEXT_PATIENCE_MS);
  }

  override componentDidCatch(): void {
    this.props.onFailure();
  }

  override componentWillUnmount(): void {
    clearTimeout(this.patience);
    this.stop();
  }

  /** Android calls this again with a new context whenever it has thrown the old one away. */
  private readonly start = (gl: ExpoWebGLRenderingContext): void => {
    const { tour, onFailure } = this.props;
    clearTimeout(this.patience);
    try {
      tour.setPainter(() => painterOn(gl, onFailure));
    } catch {
      onFailure();
    }
  };

  private readonly stop = (): void => this.props.tour.setPainter();

  private readonly redraw = (): void => this.props.tour.resize(this.props.tour.viewport);

  override render(): ReactElement | null {
    if (this.state.hasFailed) return null;
    // Only a browser tells of a lost context, so the phone's types do not know this prop.
    const inBrowser = { onContextLost: this.stop };
    return (
      <GLView {...inBrowser} style={StyleSheet.absoluteFill} onContextCreate={this.start} onLayout={this.redraw} />
    );
  }
}
