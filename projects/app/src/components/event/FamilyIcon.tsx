import type { Family } from '@oddtrack/shared';
import { StyleSheet, View } from 'react-native';
import { tint } from '../../theme/colors';
import { FAMILY_ICONS } from '../../theme/familyIcons';
import { useColors } from '../../theme/useTheme';

export function FamilyIcon({ family, size = 40 }: { family: Family; size?: number }) {
  const Icon = FAMILY_ICONS[family];
  const color = useColors().family[family];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint(color) },
      ]}
    >
      <Icon size={size * 0.57} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
