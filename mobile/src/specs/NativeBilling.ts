import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativePurchase = {
  /** `purchased`, `pending`, `notPurchased` or `cancelled`. */
  state: string;
  purchasedAtMs?: number;
  /** A `PurchaseProof`. */
  proof?: { store: string; jws?: string; data?: string; signature?: string };
};

/** Play Billing on Android and StoreKit 2 on iOS, for one non-consumable product. */
export interface Spec extends TurboModule {
  buy(productId: string): Promise<NativePurchase>;
  restore(productId: string): Promise<NativePurchase>;
  redeem(): Promise<void>;
  status(productId: string): Promise<NativePurchase>;
  getPrice(productId: string): Promise<string>;
  /** Fires for a change outside a call. The first call of any method starts the listener. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
