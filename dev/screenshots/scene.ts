import type { TFunction } from 'i18next';
import type { PhoneOptions } from '../browser/openPhone';
import type { Phone } from '../browser/phoneDriver';

export interface SceneContext {
  phone: Phone;
  /** Translates into the language of the current variant, or of `phoneOptions.locale`. */
  t: TFunction;
  /** Waits for the maps, saves a screenshot and checks the screen's accessibility. */
  captureScreenshot: (name: string) => Promise<void>;
}

/** A path through the app, from a fresh install, that captures the states on its way. */
export interface Scene {
  phoneOptions?: PhoneOptions;
  runScene: (context: SceneContext) => Promise<void>;
}
