import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** The placeholder unless given. */
  label?: string;
  /** Takes the rest of a row. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, grow, ...input }: SearchFieldProps) {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, styles.box, grow && field.grow, focused && field.focused]}>
      <Icon name="magnify" color="faint" />
      <TextInput
        role="searchbox"
        aria-label={label ?? input.placeholder}
        placeholderTextColor={colors.faint}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={field.input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" label="Clear" color="faint" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  box: {
    minHeight: size.touch,
    gap: space.sm,
    paddingRight: 0,
    borderRadius: radius.search,
    backgroundColor: colors.card,
  },
}));
