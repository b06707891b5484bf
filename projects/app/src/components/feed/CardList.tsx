import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';
import { useRefresh } from '../../hooks/queries/useRefresh';
import { GUTTER } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

export interface CardListHandle {
  /** What a pull does, for those who cannot pull. */
  refresh(): void;
}

interface Props<T> extends Omit<FlatListProps<T>, 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
  ref: Ref<CardListHandle>;
}

/** A list of cards that can be pulled to refresh, and that a tap on its tab scrolls to the top. */
export function CardList<T>({ onRefresh, ref, ...props }: Props<T>) {
  const colors = useColors();
  const list = useRef<FlatList<T>>(null);
  const { refreshing, refresh } = useRefresh(onRefresh);
  useScrollToTop(list);

  useImperativeHandle(ref, () => ({
    refresh() {
      list.current?.scrollToOffset({ offset: 0, animated: false });
      refresh();
    },
  }));

  return (
    <FlatList
      ref={list}
      testID="card-list"
      initialNumToRender={6}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      {...props}
    />
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: GUTTER },
  gap: { height: 10 },
});
