import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import AddPhotoButton from './AddPhotoButton';

/** Picks one photo and shows `uri`. `onChange` receives `{ uri, base64 }`, or null on removal. */
export default function PhotoField({ label, hint, uri, onChange, error }) {
  const { colors } = useTheme();
  const { pickPhotos, isPicking, errorMessage } = usePhotoPicker(([photo]) => onChange(photo));
  const pickPhoto = () => pickPhotos(1);

  return (
    <Field label={label} hint={hint} error={errorMessage ?? error}>
      {uri ? (
        <View style={[styles.frame, { backgroundColor: colors.surfaceTinted }]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.actions}>
            <IconButton
              variant="overPhoto"
              icon="swap-horizontal"
              label="Replace photo"
              isDisabled={isPicking}
              onPress={pickPhoto}
            />
            <IconButton variant="overPhoto" icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />
          </View>
        </View>
      ) : (
        <AddPhotoButton label="Choose a photo" isLoading={isPicking} hasError={Boolean(error)} onPress={pickPhoto} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.medium, overflow: 'hidden' },
  actions: { padding: 8, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
