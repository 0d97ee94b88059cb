import type { Unsaved } from '@planner/plan/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Callout, MenuRow, Txt } from '@/components/ui';

interface Props<Result> {
  unsaved: Partial<Unsaved<Result>>;
  /** What the user calls the result. */
  noun: string;
  nameOf: (result: Result) => string;
  onOpen: (result: Result) => void;
}

export function UnsavedOffer<Result>({ unsaved, noun, nameOf, onOpen }: Props<Result>): ReactElement {
  const { latest, older, isRunning } = unsaved;
  return (
    <>
      {isRunning && <Callout message={`Your last ${noun} is still being made. It will appear here.`} />}
      {latest && (
        <Callout message={`An earlier ${noun} has not been saved yet.`}>
          <Button label="Open it" compact onPress={() => onOpen(latest)} />
        </Callout>
      )}
      {older && (
        <View>
          <Txt kind="label" color="softInk" role="heading">
            Before that
          </Txt>
          {older.map((result, i) => (
            <MenuRow key={i} label={nameOf(result)} icon="time-outline" onPress={() => onOpen(result)} />
          ))}
        </View>
      )}
    </>
  );
}
