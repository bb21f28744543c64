export { captureAccount as account } from './account.mjs';
export {
  captureEmptyStates as empty,
  captureErrorStates as error,
  captureLoadingStates as loading,
} from './dataStates.mjs';
export { captureLongNames as 'long-names' } from './longNames.mjs';
export { captureOffline as offline } from './offline.mjs';
export { captureParking as parking } from './parking.mjs';
export { capturePayments as payments } from './payments.mjs';
export { capturePermissions as permissions } from './permissions.mjs';
export { captureRecovery as recovery } from './recovery.mjs';
export { captureSignIn as 'sign-in' } from './signIn.mjs';
export { captureSpaces as spaces } from './spaces.mjs';
export { captureStore as store } from './store.mjs';
