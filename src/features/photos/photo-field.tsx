import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Field, type FormFieldProps } from '@/ui/form/field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { RADIUS } from '@/ui/theme';

import { StoredPhoto } from './stored-photo';

/** A form field whose value is a file name in the photo directory, or null. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>): ReactNode {
  const { photos } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [pickError, setPickError] = useState<string>();
  const fileName: string | null = field.value ?? null;

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPickError(undefined);
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') field.onChange(result.fileName);
      if (result.status === 'permissionDenied') setIsCameraDenied(true);
    } catch {
      setPickError('That picture couldn’t be added. Try another one.');
    }
  }

  return (
    <Field label={label} hint={hint} error={pickError ?? fieldState.error?.message}>
      {fileName !== null && (
        <StoredPhoto fileName={fileName} description="The chosen photo" style={styles.preview} />
      )}
      {isCameraDenied && (
        <Notice
          title="The camera is off for this app"
          message="Allow it in the phone’s settings, or choose a photo you already have."
        />
      )}
      <Row wrap>
        {!isCameraDenied && (
          <Button
            label="Take photo"
            variant="secondary"
            icon={Camera}
            onPress={() => pickPhoto('camera')}
          />
        )}
        <Button
          label="Choose photo"
          variant="secondary"
          icon={Images}
          onPress={() => pickPhoto('library')}
        />
        {fileName !== null && (
          <Button label="Remove photo" variant="text" onPress={() => field.onChange(null)} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.field },
});
