import { AppState } from 'react-native';
import { createObservable, type Observable } from '../../events/observable';

export function createPhoneVisibility(): Observable<boolean> {
  // In iOS's `inactive` state the app is still on screen, behind a system dialog.
  const { setState, ...visibility } = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => setState(state !== 'background'));
  return visibility;
}
