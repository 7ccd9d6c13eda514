/**
 * The map services. Positions are `{lat, lon}`, bounds are `[west, south, east, north]`, and zoom
 * levels refer to 512-point tiles. North is always up.
 *
 * @typedef {{lat: number, lon: number}} Position
 * @typedef {[number, number, number, number]} Bounds
 */

/**
 * One GeoJSON source and the layers that draw it. An adapter uploads `data` only when its identity
 * changes.
 *
 * @typedef {object} Overlay
 * @property {string} id
 * @property {GeoJSON.GeoJSON} data
 * @property {object[]} layers MapLibre layers without `source`. Each has a `beforeId` that names a
 *   layer of the style.
 * @property {{radius: number, maxZoom: number}} [cluster] Constant for an `id`.
 * @property {(features: GeoJSON.Feature[], position: Position) => void} [onPress] Receives the
 *   features within the 44-point square around a press.
 * @property {(target: {center: Position, zoom: number}) => void} [onClusterPress] Called instead of
 *   `onPress` when one of those features is a cluster, with the zoom level at which it splits.
 */

/**
 * A React view centered on a position. `content` needs a fixed size and handles no touches.
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {Position} position
 * @property {string} label For screen readers.
 * @property {React.ReactElement} content Its bottom center is at `position`.
 * @property {() => void} onPress
 */

/**
 * Has either `bounds` or `center`. The map moves whenever the object's identity changes.
 *
 * @typedef {object} MapCamera
 * @property {Bounds} [bounds]
 * @property {Position} [center]
 * @property {number} [zoom] Only with `center`. The default keeps the current zoom level.
 * @property {{top: number, right: number, bottom: number, left: number}} padding In points.
 * @property {number} durationMs Ignored for the first camera.
 */

/**
 * Fills its parent.
 *
 * @typedef {React.ComponentType<{
 *   mapStyle: object,
 *   icons: Object<string, number>,
 *   camera: MapCamera,
 *   zoomRange: {min: number, max: number},
 *   overlays: Overlay[],
 *   markers: MapMarker[],
 *   isInteractive: boolean,
 *   onPan?: () => void,
 *   onPress?: () => void,
 * }>} MapView `icons` maps image names to bundled assets. `onPan` reports that a gesture moved the
 *   camera, and `onPress` a press that no overlay or marker handled.
 */

/**
 * Stores the tiles and glyphs of a style for an area. `MapView` reads them by URL with no request.
 *
 * @typedef {object} OfflineMaps
 * @property {(area: {styleUrl: string, bounds: Bounds, minZoom: number, maxZoom: number},
 *   options: {signal: AbortSignal, onProgress: (fraction: number) => void})
 *   => Promise<{packId: string, sizeBytes: number}>} downloadPack
 *   Resolves when every resource is stored. Deletes the partial pack and rejects on the first error
 *   or on abort. A killed process leaves a partial pack behind.
 * @property {() => Promise<string[]>} listPackIds Includes partial packs.
 * @property {(packId: string) => Promise<void>} deletePack Resolves if the pack is missing.
 */

export {};
