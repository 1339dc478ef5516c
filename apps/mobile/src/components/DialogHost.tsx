import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { useQuestions } from './dialog';
import { Layer } from './Layer';
import { Stack } from './Stack';
import { Text } from './Text';

export function DialogHost() {
  const styles = useStyles();
  const question = useQuestions(({ waiting }) => waiting[0]);
  if (!question) return null;
  const dismiss = () => question.answer(null);

  return (
    <Layer label={question.title} onClose={dismiss}>
      <View style={styles.centre}>
        <Backdrop onPress={dismiss} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {question.title}
          </Text>
          {question.message ? <Text color="muted">{question.message}</Text> : null}
          {/* Reversed, so that the keyboard's first stop is the answer that changes nothing. */}
          <Stack gap="sm" style={styles.answers}>
            <Button label={question.cancelLabel ?? 'Cancel'} variant="secondary" onPress={dismiss} />
            <Stack gap="sm">
              {question.options.map(({ value, label, variant = 'soft' }, index) => (
                <Button key={value} label={label} variant={variant} onPress={() => question.answer(index)} />
              ))}
            </Stack>
          </Stack>
        </ScrollView>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  content: { padding: 20, gap: space.sm },
  answers: { flexDirection: 'column-reverse', marginTop: space.md },
}));
