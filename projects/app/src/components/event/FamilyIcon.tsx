import type { Family } from '@oddtrack/shared';
import { StyleSheet, View } from 'react-native';
import { tint } from '../../theme/colors';
import { FAMILY_ICONS } from '../../theme/familyIcons';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

export function FamilyIcon({ family }: { family: Family }) {
  const Icon = FAMILY_ICONS[family];
  const color = useColors().family[family];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint(color) }]}>
      <Icon size={21} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.field, alignItems: 'center', justifyContent: 'center' },
});
