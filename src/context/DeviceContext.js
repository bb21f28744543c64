import { createContext, use } from 'react';

/**
 * Adapters for everything that needs native code. The entry point passes them to `<App>`.
 * Times are on the phone's clock. Every `subscribe…` and `watch…` returns an unsubscribe function.
 *
 * @typedef {object} Device
 * @property {MapAdapter} map
 * @property {LocationAdapter} location
 * @property {NotificationsAdapter} notifications
 * @property {SecureStorageAdapter} secureStorage
 * @property {PhotosAdapter} photos
 * @property {SharingAdapter} sharing
 * @property {NetworkAdapter} network
 * @property {React.ComponentType<TimePickerProps>} TimePicker
 * @property {object} tileArchive See `src/device/tileArchive.js`.
 *
 * @typedef {{ lat: number, lng: number }} Position
 * @typedef {'granted' | 'undetermined' | 'denied'} PermissionStatus `undetermined`: a request
 *   shows the system prompt. `denied`: only the system settings can grant it.
 */

/**
 * @typedef {object} MapAdapter
 * @property {React.ComponentType<MapViewProps>} MapView
 * @property {React.ComponentType<MarkerProps>} Marker A child of MapView.
 * @property {React.ComponentType<RouteProps>} Route A straight line; a child of MapView.
 *
 * @typedef {object} MapViewProps The map is north-up and follows the system colour scheme.
 * @property {Position} initialCenter Read once: later camera changes go through `ref`.
 * @property {number} [initialZoom] Web Mercator zoom level for 256 pt tiles; 16 by default.
 * @property {React.Ref<MapCamera>} [ref]
 * @property {{ top?: number, bottom?: number }} [padding] Points covered by a header or a panel.
 *   "Centre" always means the centre of the uncovered area.
 * @property {boolean} [interactive] False disables gestures; true by default.
 * @property {boolean} [showsUserPosition] The system's blue dot. Needs the location permission.
 * @property {OfflineTiles | null} [offlineTiles] Drawn instead of the provider's map.
 * @property {(center: Position) => void} [onCenterChange] Called when the camera comes to rest.
 * @property {() => void} [onPanStart] Called when the driver starts to drag the map.
 * @property {string} [accessibilityLabel]
 * @property {object} [style]
 *
 * @typedef {object} MapCamera Calls made before the map is ready apply once it is.
 * @property {(center: Position, options?: { zoom?: number, animated?: boolean }) => void} moveTo
 * @property {(positions: Position[], options?: { animated?: boolean }) => void} fitPositions
 *   Shows every position with a margin for its marker, at zoom 17 at most.
 *
 * @typedef {object} OfflineTiles
 * @property {number} tileSize Side of a tile image in pixels.
 * @property {number} minZoom
 * @property {number} maxZoom The highest zoom level with files; the map scales them past it.
 * @property {string} [directory] For the native map: path of the `{z}/{x}/{y}` files.
 * @property {(tile: { z: number, x: number, y: number }) => string | null} [getTileUrl] For a map
 *   that loads images by URL.
 *
 * @typedef {object} MarkerProps
 * @property {Position} position The bottom centre of the image is placed here.
 * @property {number} image A bundled image, drawn at its own size in points.
 * @property {string} accessibilityLabel A marker with `onPress` has the role `button`.
 * @property {() => void} [onPress]
 * @property {number} [opacity]
 * @property {number} [zIndex]
 *
 * @typedef {object} RouteProps
 * @property {Position} from
 * @property {Position} to
 * @property {string} color
 * @property {boolean} [dotted]
 */

/**
 * @typedef {object} LocationAdapter
 * @property {() => Promise<LocationPermission>} getPermission
 * @property {() => Promise<LocationPermission>} requestPermission
 * @property {() => Promise<Fix | null>} getCurrentFix Never rejects and never prompts. Resolves
 *   to a fix at most 60 s old, or to null without permission, with location services off, or
 *   after 10 s. Concurrent callers share one request.
 * @property {(listener: (fix: Fix) => void) => () => void} watchFix Silent without permission.
 * @property {(listener: (degrees: number) => void) => () => void} watchHeading Degrees clockwise
 *   from north. Silent without a compass.
 *
 * @typedef {{ status: PermissionStatus, isPrecise: boolean }} LocationPermission
 * @typedef {{ lat: number, lng: number, accuracyMeters: number, timestamp: number }} Fix
 *   `accuracyMeters` is Infinity when the system reports none.
 */

/**
 * @typedef {object} NotificationsAdapter
 * @property {(options: NotificationOptions) => Promise<void>} configure Call it before
 *   `requestPermission` and `schedule`, and again when the language changes.
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<boolean>} canScheduleExactAlarms Always true on iOS.
 * @property {() => Promise<boolean>} requestExactAlarms Opens Android's setting, and resolves when
 *   the driver returns.
 * @property {(notification: LocalNotification & { at: number }) => Promise<void>} schedule `at` is
 *   in epoch milliseconds. Replaces a scheduled notification with the same id; a past time is
 *   dropped.
 * @property {() => Promise<Array<LocalNotification & { at: number }>>} getScheduled
 * @property {(id: string) => Promise<void>} cancel
 * @property {(notification: LocalNotification) => Promise<void>} present Shows it now.
 * @property {() => Promise<LocalNotification[]>} getPresented Those in the notification centre.
 * @property {(id: string) => Promise<void>} dismiss Removes one from the notification centre.
 * @property {() => Promise<void>} clearAll Cancels and dismisses every notification.
 * @property {(listener: (response: NotificationResponse) => void) => () => void}
 *   subscribeToResponses Also delivers the response that launched the app, and dismisses the
 *   notification. The system may deliver a response twice: compare `responseId`.
 * @property {() => Promise<{ token: string, platform: 'ios' | 'android' } | null>} getPushToken
 *   The APNs or FCM token; null where the build has no push credentials.
 *
 * @typedef {object} NotificationOptions
 * @property {string} channelName Shown in Android's notification settings.
 * @property {Array<{ id: string, actions: Array<{ id: string, title: string }> }>} categories
 *   Ids must not contain `:` or `-`. Every action opens the app.
 *
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {string} [categoryId]
 * @property {object} [data] JSON values.
 *
 * @typedef {object} NotificationResponse
 * @property {string} responseId
 * @property {string} notificationId
 * @property {string | null} actionId Null for a tap on the notification itself.
 * @property {object} data
 */

/**
 * @typedef {object} SecureStorageAdapter Keys hold letters, digits, `.`, `-` and `_`.
 * @property {(key: string) => Promise<string | null>} getItem Null also when the value cannot be
 *   decrypted. On iOS a value outlives a reinstall, unlike those in AsyncStorage.
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {object} PhotosAdapter Photos live in the app's private directory. Store the
 *   `photoId`, not the URI: iOS moves that directory on every app update.
 * @property {() => Promise<PhotoResult>} takePhoto
 * @property {() => Promise<PhotoResult>} pickPhoto
 * @property {(photoId: string) => string} getUri For an `<Image>`.
 * @property {(photoId: string) => Promise<void>} removePhoto Succeeds when it is already gone.
 * @property {() => Promise<void>} removeAllPhotos
 *
 * @typedef {{ status: 'saved', photoId: string } | { status: 'cancelled' | 'denied' }} PhotoResult
 *
 * @typedef {object} SharingAdapter Both open the share sheet, and resolve if it is dismissed too.
 * @property {(message: string) => Promise<void>} shareText
 * @property {(fileName: string, value: unknown) => Promise<void>} shareJsonFile
 * @property {() => Promise<void>} removeSharedFiles Deletes the copies made by `shareJsonFile`.
 *
 * @typedef {object} NetworkAdapter
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Reports the current
 *   state, then each change. Online means that the phone has a connection, not that the API
 *   answers.
 *
 * @typedef {object} TimePickerProps Mount it to open it, and unmount it in either callback. It is
 *   a modal dialog with a 24-hour clock, and keeps its own value while open.
 * @property {Date} initialTime
 * @property {(time: { hours: number, minutes: number }) => void} onConfirm In the phone's zone.
 * @property {() => void} onCancel
 * @property {string} title
 * @property {string} confirmLabel
 * @property {string} cancelLabel
 */

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** @returns {Device} */
export function useDevice() {
  return use(DeviceContext);
}
