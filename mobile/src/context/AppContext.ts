import { type ComponentType, createContext, use } from 'react';
import type { Services } from '../services/services';
import type { Stores } from '../stores/createStores';
import type { MapDescription } from '../views/mapDescription';
import type { WebPageProps } from '../views/webPage';

export interface DatePickerProps {
  isOpen: boolean;
  date: Date;
  /** BCP 47 tag of the picker's month and day names. */
  locale: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Views with a native implementation. A composition root provides them. */
interface NativeViews {
  MapView: ComponentType<MapDescription>;
  WebPage: ComponentType<WebPageProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface AppDependencies {
  services: Services;
  stores: Stores;
  views: NativeViews;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider above this component');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

export function useNativeViews(): NativeViews {
  return useAppDependencies().views;
}
