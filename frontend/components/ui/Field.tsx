import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONT, GAP, RADIUS, TOUCH_TARGET_PT, TYPE } from '@/config/theme';
import { usePalette } from '@/hooks/usePalette';
import { Txt } from './Txt';
import { useTypedText } from './typedText';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A round button inside the field's end. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, hint, accessory, style, onFocus, onBlur, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  useTypedText(rest.value);
  const borderColor = error ? palette.bad : isFocused ? palette.blue : palette.strongLine;
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Txt kind="label" color="softInk">
        {label}
      </Txt>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.softInk}
          // In landscape, Android would otherwise cover the form with an editor of its own.
          disableFullscreenUI
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { borderColor, color: palette.ink, backgroundColor: palette.paper },
            Boolean(accessory) && styles.beforeAccessory,
            style,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {note ? (
        <Txt kind="caption" color={error ? 'badInk' : 'softInk'} role={error ? 'alert' : undefined}>
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: GAP.xs, justifyContent: 'center' },
  beforeAccessory: { paddingRight: TOUCH_TARGET_PT + GAP.s },
  input: {
    minHeight: 50,
    paddingHorizontal: GAP.l,
    paddingVertical: GAP.m,
    borderRadius: RADIUS.m,
    borderWidth: 1.5,
    fontFamily: FONT.regular,
    fontSize: TYPE.body.fontSize,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
