import type { Aircraft } from '@oddtrack/shared';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhoto } from '../../hooks/queries/usePhoto';
import { FADE_MS, RADIUS } from '../../theme/metrics';
import { FONT } from '../../theme/typography';
import { themedStyles, useColors } from '../../theme/useTheme';
import { AircraftSilhouette } from '../aircraft/AircraftSilhouette';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** The airframe's photo with its photographer, or else its type's silhouette. */
export function AircraftPhoto({ aircraft }: { aircraft: Aircraft }) {
  const { t } = useTranslation('flight');
  const styles = useStyles();
  const colors = useColors();
  const photo = usePhoto(aircraft.icao24);
  const [isBroken, setIsBroken] = useState(false);

  if (!photo || isBroken) {
    return (
      <View testID="aircraft-silhouette" style={styles.figure}>
        <View aria-hidden style={[styles.picture, styles.centred]}>
          <AircraftSilhouette silhouette={aircraft.silhouette} size={58} color={colors.muted} />
        </View>
        <Caption text={aircraft.typeCode ?? t('photo.unknownType')} />
      </View>
    );
  }
  return (
    <Tappable
      role="link"
      accessibilityHint={t('photo.hint')}
      onPress={() => void openBrowserAsync(photo.linkUrl)}
      style={styles.figure}
    >
      <Image
        testID="aircraft-photo"
        source={photo.thumbUrl}
        accessibilityLabel={t('photo.label')}
        // The photo site does not allow its images to be stored.
        cachePolicy="memory"
        transition={FADE_MS}
        onError={() => setIsBroken(true)}
        style={styles.picture}
      />
      <Caption text={t('photo.credit', { photographer: photo.photographer })} />
    </Tappable>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text
      variant="badge"
      tone="muted"
      numberOfLines={3}
      maxFontSizeMultiplier={1.3}
      style={useStyles().caption}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { width: 104, gap: 3 },
  picture: { height: 64, borderRadius: RADIUS.chip, backgroundColor: colors.well },
  centred: { alignItems: 'center', justifyContent: 'center' },
  caption: { fontFamily: FONT.medium, fontSize: 10, lineHeight: 13, letterSpacing: 0, textAlign: 'center' },
}));
