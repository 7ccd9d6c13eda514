import {isContinuation} from './parseGpxSlice';
import {readGpxPoint} from './readGpxPoint';
import {filterElements, findText, joinText, parseContent} from './xmlNodes';

function findName(nodes) {
  return joinText(parseContent(findText(nodes, 'name'))).trim();
}

/** Gathers the points and the first name of all `trk` elements, or of all `rte` elements. */
class LineCollector {
  name = '';
  points = [];
  skippedPointCount = 0;
  segmentIndex = -1;
  isSegmentEmpty = true;

  constructor(pointTagName) {
    this.pointTagName = pointTagName;
  }

  addName(nodes) {
    this.name ||= findName(nodes);
  }

  addSegment(element, nodes) {
    this.isSegmentEmpty ||= !isContinuation(element);
    for (const pointElement of filterElements(nodes, this.pointTagName)) {
      this.addPoint(readGpxPoint(pointElement, this.pointTagName));
    }
  }

  addPoint(point) {
    if (point === null) {
      this.skippedPointCount += 1;
      return;
    }
    if (this.isSegmentEmpty) {
      this.isSegmentEmpty = false;
      this.segmentIndex += 1;
    }
    point.segmentIndex = this.segmentIndex;
    this.points.push(point);
  }
}

/** Gathers the content of a GPX document from its parsed slices, in document order. */
export class GpxCollector {
  metadataName = '';
  tracks = new LineCollector('trkpt');
  routes = new LineCollector('rtept');

  addSlice(nodes) {
    for (const {gpx} of filterElements(nodes, 'gpx')) {
      // GPX 1.0 has no `metadata` element and names the root instead.
      const metadata = filterElements(gpx, 'metadata')[0]?.metadata ?? gpx;
      this.metadataName ||= findName(metadata);

      for (const {trk} of filterElements(gpx, 'trk')) {
        this.tracks.addName(trk);
        for (const segment of filterElements(trk, 'trkseg')) {
          this.tracks.addSegment(segment, segment.trkseg);
        }
      }
      for (const route of filterElements(gpx, 'rte')) {
        this.routes.addName(route.rte);
        this.routes.addSegment(route, route.rte);
      }
    }
  }

  /** Returns the track points or, if the document has none, its route points. */
  getContent() {
    const line = this.tracks.points.length > 0 ? this.tracks : this.routes;
    return {
      name: line.name || this.metadataName,
      points: line.points,
      skippedPointCount: line.skippedPointCount,
    };
  }
}
