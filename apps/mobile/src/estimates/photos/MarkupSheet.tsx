import type { Mark, PhotoNote } from '@crm/domain/estimates/content';
import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useTheme } from '@/theme/useTheme';
import { MarkupSurface } from './MarkupSurface';
import { PhotoStage } from './PhotoStage';

const tools = [
  { value: 'arrow', label: 'Arrow' },
  { value: 'circle', label: 'Circle' },
  { value: 'text', label: 'Text' },
] as const;

const hints = {
  arrow: 'Drag toward what you want to point at. The original photo is kept.',
  circle: 'Drag across what you want to ring. The original photo is kept.',
  text: 'Type the words, then touch the photo to place them.',
};

const CENTRE = { x: 0.5, y: 0.5 };

interface MarkupSheetProps {
  note: PhotoNote;
  index: number;
  count: number;
  onChange: (note: PhotoNote, typingIn?: string) => void;
  onMove: (toIndex: number) => void;
  onClose: () => void;
}

/** One photo's marks, caption and place in the order. Each change is saved as it is made. */
export function MarkupSheet({ note, index, count, onChange, onMove, onClose }: MarkupSheetProps) {
  const { space } = useTheme();
  const [tool, setTool] = useState<Mark['kind']>('arrow');
  const [sketch, setSketch] = useState<Mark | null>(null);
  const [words, setWords] = useState('');
  const [wordsAt, setWordsAt] = useState(CENTRE);
  const [aspect, setAspect] = useState(note.aspect);
  const marks = note.marks ?? [];
  const label: Mark[] = words.trim() ? [{ kind: 'text', at: wordsAt, text: words.trim() }] : [];

  function add(added: Mark[]) {
    if (added.length === 0) return;
    if (marks.length >= limits.marksPerPhoto)
      return toast.error(`A photo holds ${limits.marksPerPhoto} marks at most.`);
    onChange({ ...note, marks: [...marks, ...added], aspect });
  }

  function keepWords() {
    add(label);
    setWords('');
    setWordsAt(CENTRE);
  }

  function close() {
    keepWords();
    onClose();
  }

  return (
    <Sheet
      scroll={false}
      title={`Photo ${index + 1} of ${count}`}
      onClose={close}
      header={
        <Stack gap="sm" style={{ paddingBottom: space.sm }}>
          <Row>
            <Stack grow>
              <Segmented
                label="Mark with"
                options={tools}
                value={tool}
                onChange={(next) => {
                  keepWords();
                  setTool(next);
                }}
              />
            </Stack>
            <IconButton
              icon="undo"
              label="Undo last mark"
              variant="secondary"
              disabled={marks.length + label.length === 0}
              onPress={() => (words ? setWords('') : onChange({ ...note, marks: marks.slice(0, -1) }))}
            />
          </Row>
          <Text variant="caption" color="muted">
            {hints[tool]}
          </Text>
        </Stack>
      }
      footer={
        <>
          {tool === 'text' && (
            <Row align="flex-end">
              <Field
                grow
                autoFocus
                label="Words on the photo"
                maxLength={limits.nameLength}
                value={words}
                onChangeText={setWords}
                onSubmitEditing={keepWords}
              />
              <Button variant="soft" label="Add text" disabled={label.length === 0} onPress={keepWords} />
            </Row>
          )}
          <Field
            label="Caption"
            placeholder="What should the client notice?"
            maxLength={limits.nameLength}
            value={note.caption ?? ''}
            onChangeText={(caption) => onChange({ ...note, caption }, `caption ${note.key}`)}
          />
          <Row>
            {count > 1 && (
              <>
                <Button
                  variant="secondary"
                  icon="arrow-left"
                  label="Earlier"
                  aria-label="Move earlier"
                  disabled={index === 0}
                  onPress={() => onMove(index - 1)}
                />
                <Button
                  variant="secondary"
                  icon="arrow-right"
                  label="Later"
                  aria-label="Move later"
                  disabled={index === count - 1}
                  onPress={() => onMove(index + 1)}
                />
              </>
            )}
            <Button grow label="Done" onPress={close} />
          </Row>
        </>
      }
    >
      <PhotoStage
        mediaKey={note.key}
        label={note.caption || `Photo ${index + 1}`}
        aspect={aspect}
        marks={[...marks, ...label, ...(sketch ? [sketch] : [])]}
        onAspect={setAspect}
        renderSurface={(frame) => (
          <MarkupSurface
            frame={frame}
            tool={tool}
            onSketch={setSketch}
            onDraw={(mark) => add([mark])}
            onPlaceText={setWordsAt}
          />
        )}
      />
    </Sheet>
  );
}
