import { StyleSheet, View } from 'react-native';
import PhotoTile, { UploadTile } from './PhotoTile';

const HALF_GAP = 4;

/** The stored photos in order, then those still to upload. `details` is an entry of PHOTO_LIST_DETAILS. */
export default function PhotoGrid({ paths, uploadQueue, details, selectedPath, onSelect }) {
  const cellStyle = [styles.cell, { aspectRatio: details.aspectRatio }];

  return (
    <View style={styles.grid}>
      {paths.map((path, index) => (
        <View key={path} style={cellStyle}>
          <PhotoTile
            path={path}
            label={`${details.tileLabel} ${index + 1}`}
            badge={details.getBadge(index)}
            isSelected={path === selectedPath}
            onPress={() => onSelect(path === selectedPath ? null : path)}
          />
        </View>
      ))}
      {uploadQueue.unlistedUploads.map((upload) => (
        <View key={upload.photoId} style={cellStyle}>
          <UploadTile upload={upload} isActive={upload === uploadQueue.activeUpload} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -HALF_GAP, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', padding: HALF_GAP },
});
