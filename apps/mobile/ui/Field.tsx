import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { MAX_TEXT_SCALE, Text, typeStyle } from './Text';
import { radius, space, touch } from './theme';
import { useAnnounced } from './useAnnounced';
import { themedStyles, useColors } from './useTheme';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnounced(error);
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="detail" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** `pill` stands alone, as for a search or a message; `box` is for forms. */
  shape?: 'box' | 'pill';
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input whose label is read out and not shown. */
export function Input({
  label,
  invalid,
  shape = 'box',
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[styles.frame, styles[shape], focused && styles.focused, invalid && styles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {trailing}
    </Row>
  );
}

type TextFieldProps = FieldProps & InputProps;

export function TextField({ hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error}>
      {/* A long text grows its field, so that the screen's own scrolling follows the caret. */}
      <Input {...input} scrollEnabled={false} invalid={!!error} />
    </Field>
  );
}

/** The props that tie any other field, such as a `ChipChoice`, to a react-hook-form. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` that takes its value and error from a react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText: (text: string) => void },
) {
  return (
    <Input
      shape="pill"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={IconSearch} size={20} color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton label="Clear" icon={IconX} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { paddingLeft: space.md, borderWidth: 1 },
  box: { borderRadius: radius.md, borderColor: colors.outline, backgroundColor: colors.surface },
  pill: { borderRadius: radius.xl, borderColor: colors.fill, backgroundColor: colors.fill },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.rest,
    paddingVertical: space.md,
    paddingRight: space.md,
    fontSize: typeStyle('body').fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { verticalAlign: 'top' },
}));
