import type { StackParams } from '../screens/screenParams';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: StackParams['Tabs'];
    }
  }
}
