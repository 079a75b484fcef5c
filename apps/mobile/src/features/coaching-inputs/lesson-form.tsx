import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../services/api-client.ts';
import type { MediaSource } from '../../services/media.ts';
import { useServices } from '../../services/services.ts';
import { useMediaUri, useUpload } from '../../sync/upload-hooks.tsx';
import { Button, Card, Column, IconButton, Notice, Row, Sheet, Text, Touchable } from '../../ui/index.ts';
import { NoteFields } from './note-fields.tsx';
import { UploadNotice } from './upload-notice.tsx';
import type { NoteDraft } from './use-note-draft.ts';

const PHOTO_PROBLEMS = {
  cancelled: null,
  denied: 'The camera is off for this app. Choose a photo or type your notes.',
  unavailable: 'That photo couldn’t be opened. Try another, or type your notes.',
  unreadable: 'No words could be read in that photo. It stays with the note, so just type the key points.',
};

function LessonPhoto({ mediaKey, onRemove }: { mediaKey: string; onRemove(): void }): ReactNode {
  const { uri, error } = useMediaUri(mediaKey);
  const upload = useUpload(mediaKey);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const source = uri === null ? undefined : { uri };
  if (error) return <Notice message={`The photo can’t be shown. ${getErrorMessage(error)}`} />;
  return (
    <>
      <Card style={styles.photoCard}>
        <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)}>
          <Image source={source} style={styles.preview} />
        </Touchable>
        <View style={styles.removeButton}>
          <IconButton icon={Trash} label="Remove photo" onPress={onRemove} />
        </View>
      </Card>
      {upload && <UploadNotice upload={upload} />}
      <Sheet isOpen={isEnlarged} title="Lesson photo" onClose={() => setIsEnlarged(false)}>
        <Image source={source} alt="Your lesson notes" resizeMode="contain" style={styles.enlargedPhoto} />
      </Sheet>
    </>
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
      {mediaKey && <LessonPhoto mediaKey={mediaKey} onRemove={removeFile} />}
      {!mediaKey && draft.isNew && (
        <Card variant="hero" gap={16}>
          <Column gap={6}>
            <Text role="heading" variant="heading" color="onHero">
              What did your pro tell you?
            </Text>
            <Text color="onHeroMuted">
              Photograph your notes and your phone reads the words, or type them below.
            </Text>
          </Column>
          <Row canWrap gap={8}>
            <Button
              variant="accent"
              size="small"
              icon={Camera}
              label="Take photo"
              style={styles.sourceButton}
              onPress={() => reading.mutate('camera')}
            />
            <Button
              variant="onHero"
              size="small"
              icon={Images}
              label="Choose"
              accessibilityLabel="Choose a photo"
              style={styles.sourceButton}
              onPress={() => reading.mutate('library')}
            />
          </Row>
        </Card>
      )}
      {mediaKey && reading.isPending && (
        <Notice tone="positive" icon={ScanText} message="Reading your notes…" />
      )}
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
      <NoteFields
        draft={draft}
        label="Your lesson notes"
        placeholder="Hips sway going back. Feel the weight inside my trail foot…"
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoCard: { padding: 0 },
  preview: { width: '100%', aspectRatio: 2 },
  enlargedPhoto: { width: '100%', aspectRatio: 3 / 4 },
  removeButton: { position: 'absolute', top: 10, right: 10 },
  sourceButton: { flexGrow: 1 },
});
