import type { MomentContent } from '@forcella/core/model/route';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MomentPage } from './MomentPage';

interface MomentPagerProps {
  moments: readonly MomentContent[];
  initialMomentId: string;
  onEdit: (moment: MomentContent) => void;
  onDelete: (momentId: string) => void;
}

export function MomentPager({ moments, initialMomentId, onEdit, onDelete }: MomentPagerProps) {
  const { t } = useTranslation();
  const [pageSize, handleLayout] = useLayoutSize();
  const { width } = pageSize;
  const initialIndex = moments.findIndex(({ id }) => id === initialMomentId);
  return (
    <View onLayout={handleLayout} style={styles.pager}>
      {width > 0 && (
        <FlatList
          // A deletion shifts the pages, so the list starts again at `initialIndex`.
          key={`${initialMomentId}/${moments.length}`}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={moments}
          // A decoded photo takes tens of megabytes, so only the neighbouring pages are mounted.
          initialNumToRender={1}
          windowSize={3}
          initialScrollIndex={Math.max(0, initialIndex)}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          renderItem={({ item, index }) => (
            <MomentPage
              moment={item}
              size={pageSize}
              caption={t('recording.moment.position', {
                position: index + 1,
                total: moments.length,
              })}
              onEdit={() => onEdit(item)}
              onDelete={() => onDelete(item.id)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
