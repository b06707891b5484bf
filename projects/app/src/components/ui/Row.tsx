import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Card } from './Card';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Partial<Omit<TappableProps, 'children' | 'style'>> {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
}

export function Row({ title, detail, icon: Icon, trailing, onPress, ...props }: RowProps) {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {Icon && <Icon size={20} color={colors.muted} />}
      <View style={styles.words}>
        <Text variant="item">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.muted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Tappable>
  );
}

/** A card of rows with a hairline between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  words: { flex: 1, gap: 1 },
  group: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
