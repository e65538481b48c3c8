import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  StackActions,
  type StackNavigationState,
  StackRouter,
  type TypedNavigator,
  useNavigationBuilder,
  usePreventRemoveContext,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';
import type { StackParams } from '../screens/screenParams';
import { createStyleHook } from '../styles/createStyleHook';

type NoOptions = Record<never, never>;
type StackState = StackNavigationState<ParamListBase>;
type NavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  StackState,
  NoOptions,
  NoOptions,
  unknown
>;

interface StackItemProps {
  routeKey: string;
  isFocused: boolean;
  onPop: (screenCount: number) => void;
  children: ReactNode;
}

function StackItem({ routeKey, isFocused, onPop, children }: StackItemProps) {
  const styles = useStyles();
  const { preventedRoutes } = usePreventRemoveContext();
  return (
    <ScreenStackItem
      screenId={routeKey}
      activityState={2}
      aria-hidden={!isFocused}
      headerConfig={{ hidden: true }}
      // From iOS 26 a swipe anywhere goes back, also on the elevation profile and a region's corner.
      fullScreenSwipeEnabled={false}
      // React Navigation handles Android's back button; the iOS swipe is reported here.
      nativeBackButtonDismissalEnabled={false}
      preventNativeDismiss={preventedRoutes[routeKey]?.preventRemove}
      onDismissed={(event) => onPop(event.nativeEvent.dismissCount)}
      onNativeDismissCancelled={(event) => onPop(event.nativeEvent.dismissCount)}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.screen}>{children}</View>
    </ScreenStackItem>
  );
}

function NativeStackNavigator(props: NavigatorProps) {
  const styles = useStyles();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    StackRouter,
    props,
  );
  return (
    <NavigationContent>
      <ScreenStack style={styles.screen}>
        {state.routes.map(({ key }, index) => (
          <StackItem
            key={key}
            routeKey={key}
            isFocused={index === state.index}
            onPop={(screenCount) =>
              navigation.dispatch({
                ...StackActions.pop(screenCount),
                source: key,
                target: state.key,
              })
            }
          >
            {descriptors[key].render()}
          </StackItem>
        ))}
      </ScreenStack>
    </NavigationContent>
  );
}

/** A native stack, built from React Navigation's `StackRouter` and react-native-screens. */
export const NativeStack = createNavigatorFactory(NativeStackNavigator)() as TypedNavigator<{
  ParamList: StackParams;
  NavigatorID: undefined;
  State: StackNavigationState<StackParams>;
  ScreenOptions: NoOptions;
  EventMap: NoOptions;
  NavigationList: { [Name in keyof StackParams]: NavigationProp<StackParams, Name> };
  Navigator: typeof NativeStackNavigator;
}>;

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
