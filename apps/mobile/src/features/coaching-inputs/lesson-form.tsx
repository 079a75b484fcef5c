import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { MediaSource } from '../../services/media.ts';
import { useServices } from '../../services/services.ts';
import { Button, Card, Column, Notice, Row, Text } from '../../ui/index.ts';
import { LessonPhoto } from './lesson-photo.tsx';
import { LessonPicture } from './lesson-picture.tsx';
import { NoteFields } from './note-fields.tsx';
import type { NoteDraft } from './use-note-draft.ts';

const PHOTO_PROBLEMS = {
  cancelled: null,
  denied: 'The camera is off. Choose a photo or type instead.',
  unavailable: 'That photo couldn’t be opened. Try another, or type your notes.',
  unreadable: 'No words could be read in that photo. It stays with the note, so just type the key points.',
};

function PhotoSourceCard({ onSelect }: { onSelect(source: MediaSource): void }): ReactNode {
  return (
    <Card variant="hero" gap={0} style={styles.sourceCard}>
      <View style={styles.picture}>
        <LessonPicture />
      </View>
      <Column gap={6} style={styles.sourceContent}>
        <Text role="heading" variant="heading" color="onHero" maxFontSizeMultiplier={1.2}>
          What did your pro tell you?
        </Text>
        <Text color="onHeroMuted" maxFontSizeMultiplier={1.3}>
          Snap your notes. I’ll read them and keep your plans in step.
        </Text>
        <Row canWrap gap={8} style={{ marginTop: 8 }}>
          <Button
            variant="accent"
            size="small"
            icon={Camera}
            label="Take photo"
            style={styles.sourceButton}
            onPress={() => onSelect('camera')}
          />
          <Button
            variant="onHero"
            size="small"
            icon={Images}
            label="Choose"
            accessibilityLabel="Choose a photo"
            style={styles.sourceButton}
            onPress={() => onSelect('library')}
          />
        </Row>
      </Column>
    </Card>
  );
}

export function LessonForm({ draft }: { draft: NoteDraft }): ReactNode {
  const { mediaPicker, textRecognizer } = useServices();
  const { mediaKey, attachFile, removeFile } = draft.attachment;

  /** Returns the golfer's explanation when no text was read. */
  async function readPhoto(source: MediaSource): Promise<string | null> {
    const result = await mediaPicker.pickPhoto(source);
    if (result.status !== 'picked') return PHOTO_PROBLEMS[result.status];
    await attachFile({ uri: result.file.uri, kind: 'photo' });
    const { text } = await textRecognizer.recognizeText(result.file.uri);
    draft.appendText(text);
    return text.trim() === '' ? PHOTO_PROBLEMS.unreadable : null;
  }

  const reading = useMutation({ mutationFn: readPhoto });
  const problem = reading.isError ? PHOTO_PROBLEMS.unreadable : reading.data;
  return (
    <>
      {problem && (
        <Notice
          tone="warning"
          message={problem}
          action={
            problem === PHOTO_PROBLEMS.denied
              ? { label: 'Settings', onPress: () => Linking.openSettings() }
              : undefined
          }
        />
      )}
      {mediaKey && <LessonPhoto mediaKey={mediaKey} onRemove={removeFile} />}
      {!mediaKey && draft.isNew && <PhotoSourceCard onSelect={reading.mutate} />}
      {mediaKey && reading.isPending && (
        <Notice tone="positive" icon={ScanText} message="Reading your notes…" />
      )}
      <NoteFields draft={draft} isSecondary label="Your lesson notes" placeholder="Type your lesson notes…" />
    </>
  );
}

const styles = StyleSheet.create({
  sourceCard: { flexGrow: 1, padding: 0 },
  picture: { flexGrow: 1, minHeight: 170 },
  sourceContent: { padding: 18 },
  sourceButton: { flexGrow: 1 },
});
