import {assertWellFormed} from './assertWellFormed';
import {sliceGpx} from './sliceGpx';
import {createXmlParser, getAttributes, getTagName} from './xmlNodes';

const END_MARKER_TAG = 'kufe-slice-end';
const CONTINUATION_ATTRIBUTE = 'kufe-continued';

// For speed, the content of points and names stays unparsed until it is read.
const sliceParser = createXmlParser({
  stopNodes: [
    'gpx.trk.trkseg.trkpt',
    'gpx.rte.rtept',
    'gpx.name',
    'gpx.metadata.name',
    'gpx.trk.name',
    'gpx.rte.name',
  ],
  processEntities: false,
  htmlEntities: false,
  trimValues: true,
  // Null keeps a value as it is, without the library's attempt to convert it.
  attributeValueProcessor: () => null,
});

/** Returns the names of the elements that enclose the end marker, outermost first. */
function findOpenTags(nodes) {
  const lastNode = nodes[nodes.length - 1];
  const tagName = getTagName(lastNode);
  return tagName === END_MARKER_TAG ? [] : [tagName, ...findOpenTags(lastNode[tagName])];
}

/** Tells whether `element` continues the last element of that name in the previous slice. */
export function isContinuation(element) {
  return CONTINUATION_ATTRIBUTE in getAttributes(element);
}

/**
 * Parses the next slice of `text` as a document of its own, inside the elements that the previous
 * slice left open. Throws if the slice is not well-formed.
 *
 * @param {string} text
 * @param {{endIndex: number, openTags: string[]}} previousSlice
 * @returns {{endIndex: number, openTags: string[], nodes: object[]}}
 */
export function parseGpxSlice(text, {endIndex: startIndex, openTags: reopenedTags}) {
  const {content, endIndex} = sliceGpx(text, startIndex);
  const prefix = reopenedTags.map(tagName => `<${tagName} ${CONTINUATION_ATTRIBUTE}="">`).join('');
  const xml = prefix + content;

  const nodes = sliceParser.parse(`${xml}<${END_MARKER_TAG}/>`);
  // The last slice must close every element itself.
  const openTags = endIndex === text.length ? [] : findOpenTags(nodes);
  assertWellFormed(xml + openTags.reduce((suffix, tagName) => `</${tagName}>${suffix}`, ''));
  return {endIndex, openTags, nodes};
}
