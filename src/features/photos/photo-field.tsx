import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { use, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { Field, type FormFieldProps } from '@/ui/form/field';
import { PendingInputContext } from '@/ui/form/pending-input';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { RADIUS } from '@/ui/theme';

import { RecoveredPhotoOffer } from './recovered-photo-offer';
import { StoredPhoto } from './stored-photo';
import { usePhotoPicker } from './use-photo-picker';

/** A form field whose value is a file name in the photo directory, or null. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { pendingSource, isCameraDenied, errorMessage, pickPhoto, openCameraSettings } =
    usePhotoPicker(field.onChange);
  const setPendingInput = use(PendingInputContext);
  const fileName: string | null = field.value ?? null;

  return (
    <Field label={label} hint={hint} error={errorMessage ?? fieldState.error?.message}>
      <RecoveredPhotoOffer onAccept={field.onChange} />
      {fileName !== null && (
        <StoredPhoto fileName={fileName} description="The chosen photo" style={styles.preview} />
      )}
      {isCameraDenied && (
        <Notice
          title="The camera is off for this app"
          message="Allow it in the phone’s settings, or choose a photo you already have."
          actions={[{ label: 'Open settings', onPress: openCameraSettings }]}
        />
      )}
      <Row wrap>
        {!isCameraDenied && (
          <Button
            label="Take photo"
            variant="secondary"
            icon={Camera}
            style={styles.button}
            isBusy={pendingSource === 'camera'}
            onPress={() => setPendingInput(pickPhoto('camera'))}
          />
        )}
        <Button
          label="Choose photo"
          variant="secondary"
          icon={Images}
          style={styles.button}
          isBusy={pendingSource === 'library'}
          onPress={() => setPendingInput(pickPhoto('library'))}
        />
        {fileName !== null && (
          <Button label="Remove photo" variant="text" onPress={() => field.onChange(null)} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  preview: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.field },
});
