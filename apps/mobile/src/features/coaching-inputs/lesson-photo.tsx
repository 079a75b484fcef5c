import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../services/api-client.ts';
import { useMediaUri, useUpload } from '../../sync/upload-hooks.tsx';
import { Card, IconButton, Notice, Sheet, Touchable } from '../../ui/index.ts';
import { UploadNotice } from './upload-notice.tsx';

export function LessonPhoto({ mediaKey, onRemove }: { mediaKey: string; onRemove?(): void }): ReactNode {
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
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton icon={Trash} label="Remove photo" onPress={onRemove} />
          </View>
        )}
      </Card>
      {upload && <UploadNotice upload={upload} />}
      <Sheet isOpen={isEnlarged} title="Lesson photo" onClose={() => setIsEnlarged(false)}>
        <Image source={source} alt="Your lesson notes" resizeMode="contain" style={styles.enlargedPhoto} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  photoCard: { padding: 0 },
  preview: { width: '100%', aspectRatio: 2.2 },
  enlargedPhoto: { width: '100%', aspectRatio: 3 / 4 },
  removeButton: { position: 'absolute', top: 10, right: 10 },
});
