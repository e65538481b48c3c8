import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { StackScreenProps } from '../../navigation/screenParams';
import { MomentPage } from './MomentPage';
import { useMoments } from './useMoments';

export function MomentGalleryScreen({ route }: StackScreenProps<'MomentGallery'>) {
  const { t } = useTranslation();
  const { routeId, momentId } = route.params;
  const moments = useMoments(routeId);
  const [pageSize, handleLayout] = useLayoutSize();

  return (
    <StackScreen title={t('recording.moment.title')}>
      <View onLayout={handleLayout} style={styles.pager}>
        {moments && pageSize.width > 0 ? (
          <FlatList
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={moments}
            // A decoded photo takes tens of megabytes, so only the neighbouring pages are mounted.
            initialNumToRender={1}
            windowSize={3}
            initialScrollIndex={Math.max(
              0,
              moments.findIndex(({ id }) => id === momentId),
            )}
            getItemLayout={(_, index) => ({
              index,
              length: pageSize.width,
              offset: index * pageSize.width,
            })}
            renderItem={({ item, index }) => (
              <MomentPage
                moment={item}
                size={pageSize}
                caption={t('recording.moment.position', {
                  position: index + 1,
                  total: moments.length,
                })}
              />
            )}
          />
        ) : (
          <LoadingState />
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
