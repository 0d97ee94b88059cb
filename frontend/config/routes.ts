import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StandingPoint } from '@planner/plan/checks';

export type Routes = {
  SignIn: undefined;
  NewPassword: undefined;
  Shared: undefined;
  SharedViewer: { floorId: string; mode: 'orbit' | 'walk' };
  Home: undefined;
  Editor: { designId: string; floorId?: string };
  Viewer: { designId: string; floorId: string; mode?: 'orbit' | 'walk'; standAt?: StandingPoint };
  SampleHouse: undefined;
  FromPhoto: undefined;
  Redesign: { designId?: string } | undefined;
  Gallery: { designId: string };
  Paywall: { reason?: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
