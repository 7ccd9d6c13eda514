/**
 * The device services that an entry point passes to `createRuntime`. `src/platform/` implements
 * them for phones and `dev/` for the preview and the tests. An implementation converts units,
 * sentinel values and error codes, and makes no product decision.
 *
 * @typedef {object} DeviceServices
 * @property {{serverUrl: string, appVersion: string, platform: 'ios'|'android'}} config
 *   `serverUrl` has no trailing slash.
 * @property {{fetch: typeof fetch}} http
 * @property {Database} database
 * @property {SettingsStorage} settingsStorage
 * @property {Files} files
 * @property {Archive} archive
 * @property {Network} network
 * @property {AppState} appState
 * @property {Location} location
 * @property {BackgroundTask} backgroundTask
 * @property {Permissions} permissions
 * @property {Sensors} sensors
 * @property {DocumentPicker} documentPicker
 * @property {Share} share
 * @property {Links} links
 * @property {{activate: () => void, deactivate: () => void}} keepAwake Has no reference count.
 * @property {{trigger: (kind: 'selection'|'impact'|'success'|'warning') => void}} haptics
 * @property {{getLanguageTags: () => string[]}} locale BCP 47 tags, most preferred first.
 * @property {import('./mapContracts').OfflineMaps} offlineMaps
 * @property {Views} views
 */

/** @typedef {() => void} Unsubscribe */

/**
 * SQL must run on the SQLite 3.9 of Android 7: no UPSERT, window functions or JSON functions, and
 * at most 999 parameters per statement. A `sql` string holds one statement, and a result row at most
 * 2 MB. Parameters are strings, numbers or null. Unless a statement starts with INSERT, UPDATE or
 * DELETE, Android binds a number as text and null as ''. iOS binds every number as REAL. Foreign
 * keys are enforced.
 *
 * @typedef {object} Database
 * @property {(sql: string, params?: Array) => Promise<object[]>} executeQuery
 * @property {(statements: {sql: string, params?: Array}[]) => Promise<void>} executeBatch Atomic.
 */

/**
 * @typedef {object} SettingsStorage
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * Paths are absolute, with no scheme and no percent-encoding. A write needs its parent directory.
 * A copy, a move and a download replace their target.
 *
 * @typedef {object} Files
 * @property {string} documentsDirectory Its location can change between launches.
 * @property {string} cachesDirectory
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(path: string) => Promise<number>} getSize In bytes.
 * @property {(path: string, range?: {offset: number, length: number}) => Promise<Uint8Array>} readBytes
 * @property {(path: string) => Promise<string>} readText UTF-8.
 * @property {(path: string, text: string) => Promise<void>} writeText UTF-8. Replaces the file.
 * @property {(path: string, text: string) => Promise<void>} appendText UTF-8.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} copyFile
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} moveFile
 * @property {(path: string) => Promise<void>} remove Recursive. Resolves if the path is missing.
 * @property {(path: string) => Promise<void>} makeDirectory Recursive. Resolves if it exists.
 * @property {(path: string) => Promise<string[]>} listDirectory Entry names; empty if missing.
 * @property {(url: string, targetPath: string, options?: {signal?: AbortSignal}) => Promise<void>} downloadFile
 *   Rejects unless the status is 200.
 * @property {(path: string) => string} getDisplayUri A URI that `Image` and `CachedImage` can show.
 */

/**
 * @typedef {object} Archive
 * @property {(sourceDirectory: string, zipPath: string) => Promise<void>} createZip
 *   Entry names are relative to `sourceDirectory`.
 * @property {(zipPath: string, targetDirectory: string) => Promise<void>} extractZip
 *   Rejects a damaged archive and an entry that points outside `targetDirectory`.
 * @property {(zipPath: string) => Promise<number>} getUncompressedSize In bytes.
 */

/**
 * @typedef {object} Network
 * @property {() => Promise<boolean>} checkIsConnected True when the status is unknown.
 * @property {(listener: (isConnected: boolean) => void) => Unsubscribe} subscribe Reports only
 *   changes.
 */

/**
 * @typedef {object} AppState
 * @property {() => boolean} getIsForeground A system dialog over the app counts as foreground.
 * @property {(listener: (isForeground: boolean) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} LocationFix
 * @property {number} timestampMs
 * @property {number} lat
 * @property {number} lon
 * @property {number|null} altM Above sea level.
 * @property {number} accuracyM
 * @property {number|null} altAccuracyM
 * @property {number|null} speedMps Android cannot tell a standstill from an unknown speed.
 */

/**
 * Supports one watch at a time, at about 1 Hz. App code uses `services.locationWatch`.
 * `unavailable` means that location is off; fixes follow once it is on again.
 *
 * @typedef {object} Location
 * @property {(onFix: (fix: LocationFix) => void,
 *   onError: (reason: 'denied'|'unavailable') => void) => Unsubscribe} watchFixes
 */

/**
 * Keeps the process alive for a recording. Start it while the app is in the foreground.
 *
 * @typedef {object} BackgroundTask
 * @property {(notification: {title: string, body: string, channelName: string}) => Promise<void>} start
 * @property {() => Promise<void>} stop
 */

/**
 * @typedef {'location'|'backgroundLocation'|'camera'|'notifications'} PermissionName
 * @typedef {'granted'|'denied'|'blocked'} PermissionStatus
 *   `denied` can still be requested; `blocked` changes only in the system settings. On Android only
 *   `request` returns `blocked`.
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} check
 * @property {(name: PermissionName) => Promise<PermissionStatus>} request
 * @property {() => Promise<void>} openSettings
 */

/**
 * Vectors use the device frame: x to the right, y to the top edge, z out of the screen. `up` points
 * away from the earth, in m/s²: about (0, 0, 9.81) for a phone that lies face up.
 *
 * @typedef {{x: number, y: number, z: number}} Vector
 *
 * @typedef {object} OrientationSample
 * @property {number} timestampMs
 * @property {Vector} up Gravity without the user's acceleration.
 * @property {Vector} magneticFieldUt Calibrated. iOS reports (0, 0, 0) while it is uncalibrated.
 * @property {'unreliable'|'low'|'medium'|'high'|null} calibrationLevel
 * @property {number|null} headingAccuracyDeg The platform's own estimate.
 *
 * @typedef {object} Sensors Each watch calls `onUnavailable` if the device lacks the sensor.
 * @property {(onSample: (sample: {timestampMs: number, up: Vector}) => void,
 *   onUnavailable: () => void) => Unsubscribe} watchAccelerometer About 20 Hz.
 * @property {(onSample: (sample: OrientationSample) => void,
 *   onUnavailable: () => void) => Unsubscribe} watchOrientation About 20 Hz.
 * @property {(onSample: (sample: {timestampMs: number, pressureHpa: number}) => void,
 *   onUnavailable: () => void) => Unsubscribe} watchPressure About 1 Hz.
 */

/**
 * @typedef {object} ExternalFile A file that another app holds.
 * @property {string|null} name Null when the provider gives none.
 * @property {number|null} sizeBytes Null when the provider gives none.
 * @property {(targetPath: string) => Promise<void>} copyTo Works once.
 *
 * @typedef {object} DocumentPicker
 * @property {() => Promise<ExternalFile|null>} pickFile Null when the user cancels.
 * @property {(url: string) => Promise<ExternalFile>} resolveFile For a `file:` or `content:` URL.
 */

/**
 * Attachments must be in `cachesDirectory` and have ASCII names without spaces. Each call also
 * resolves when the user cancels, and can resolve before the receiving app has read the files.
 * Android's `composeEmail` opens the system's chooser and never returns `noAccount`.
 *
 * @typedef {object} Share
 * @property {(mail: {subject: string, body: string, paths: string[]}) => Promise<'opened'|'noAccount'>} composeEmail
 * @property {(content: {title: string, paths: string[]}) => Promise<void>} shareFiles
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * @typedef {object} Links
 * @property {(url: string) => Promise<void>} openUrl Rejects if no app handles the URL.
 * @property {() => Promise<string|null>} getInitialUrl
 * @property {(listener: (url: string) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} Views
 * @property {import('./mapContracts').MapView} MapView
 * @property {React.ComponentType<{isActive: boolean, onUnavailable: () => void, style: object,
 *   ref?: React.Ref<{capturePhoto: () => Promise<string>}>}>} CameraView
 *   The back camera, cropped to fill. `capturePhoto` resolves with the path of a temporary JPEG.
 * @property {React.ComponentType<{initialIndex?: number, onIndexChange: (index: number) => void,
 *   isScrollEnabled?: boolean, style: object, children: React.ReactNode}>} Pager
 *   Each child is one keyed page.
 * @property {React.ComponentType<{uri: string, onError?: () => void, style: object}>} CachedImage
 *   Cropped to fill, and cached on disk by URI.
 * @property {React.ComponentType<{style: object}>} BlurView A dark blur of what lies behind it.
 *   Transparent on Android.
 */

export {};
