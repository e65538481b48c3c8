import type { StackParams } from './screenParams';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: StackParams['Tabs'];
    }
  }
}
