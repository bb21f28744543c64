export { captureAccount as account } from './account.mjs';
export {
  captureEmptyStates as empty,
  captureErrorStates as error,
  captureLoadingStates as loading,
} from './dataStates.mjs';
export {
  captureOfferStates as 'offer-states',
  capturePaymentStates as 'payment-states',
  captureSpaceStates as 'space-states',
} from './detailStates.mjs';
export { captureLocating as locating } from './locating.mjs';
export { captureLongNames as 'long-names' } from './longNames.mjs';
export { captureOffline as offline } from './offline.mjs';
export { captureParking as parking } from './parking.mjs';
export { capturePayments as payments } from './payments.mjs';
export { capturePaymentWarnings as 'payment-warnings' } from './paymentWarnings.mjs';
export { capturePermissions as permissions } from './permissions.mjs';
export { captureRecovery as recovery } from './recovery.mjs';
export { captureSignIn as 'sign-in' } from './signIn.mjs';
export { captureSpaces as spaces } from './spaces.mjs';
export { captureStore as store, captureUnusableCoupons as 'unusable-coupons' } from './store.mjs';
