import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useProof } from '../../hooks/useClaims';
import IconButton from '../ui/IconButton';
import QueryView from '../ui/QueryView';
import Skeleton from '../ui/Skeleton';

const ZOOMED_WIDTH = 1000;
const DEFAULT_ASPECT_RATIO = 4 / 3;

/** The whole proof, uncropped. Zoomed, it scrolls sideways so that small print is legible. */
export default function ProofPhoto({ proofUrl }) {
  const { colors } = useTheme();
  const proofQuery = useProof(proofUrl);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isZoomed, setIsZoomed] = useState(false);

  function renderProof(base64) {
    return (
      <View style={[styles.frame, { backgroundColor: colors.surfaceTinted }]}>
        <ScrollView horizontal contentContainerStyle={{ width: isZoomed ? ZOOMED_WIDTH : '100%' }}>
          <Image
            accessible
            accessibilityLabel="Proof photo"
            source={{ uri: `data:image/jpeg;base64,${base64}` }}
            cachePolicy="none"
            allowDownscaling={false}
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[styles.image, { aspectRatio }]}
          />
        </ScrollView>
        <IconButton
          variant="overPhoto"
          icon={isZoomed ? 'contract' : 'expand'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
          style={styles.zoomButton}
        />
      </View>
    );
  }

  return (
    <QueryView query={proofQuery} skeleton={<Skeleton height={240} radius={RADIUS.medium} />} isCompact>
      {renderProof}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 60, borderRadius: RADIUS.medium, overflow: 'hidden' },
  image: { width: '100%' },
  zoomButton: { position: 'absolute', top: 8, right: 8 },
});
