import {XMLValidator} from 'fast-xml-parser';

import {SLICE_LENGTH, findSliceEnd} from './sliceGpx';
import {createXmlParser, getAttributes, getTagName} from './xmlNodes';

const END_MARKER_TAG = 'kufe-slice-end';
const CONTINUATION_ATTRIBUTE = 'kufe-continued';

const fullParser = createXmlParser();

// About twice as fast. It leaves the content of points unparsed, for `readGpxPoint` to read.
const plainParser = createXmlParser({
  stopNodes: ['gpx.trk.trkseg.trkpt', 'gpx.rte.rtept'],
  processEntities: false,
  trimValues: true,
});

/** Only the full parser reads entities and CDATA exactly, and enforces the nesting limit early. */
function selectParser(xml) {
  const isPlain = xml.length <= 2 * SLICE_LENGTH && !xml.includes('&') && !xml.includes('<![');
  return isPlain ? plainParser : fullParser;
}

/** Returns the names of the elements that enclose the end marker, outermost first. */
function findOpenTags(nodes) {
  const lastNode = nodes[nodes.length - 1];
  const tagName = getTagName(lastNode);
  return tagName === END_MARKER_TAG ? [] : [tagName, ...findOpenTags(lastNode[tagName])];
}

/** Tolerates what exporters get wrong without ambiguity: bare ampersands and leading whitespace. */
function assertWellFormed(xml) {
  const result = XMLValidator.validate(xml.replace(/&/g, '').trim());
  if (result !== true) {
    throw new Error(result.err.msg);
  }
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
  const endIndex = findSliceEnd(text, startIndex);
  const prefix = reopenedTags.map(tagName => `<${tagName} ${CONTINUATION_ATTRIBUTE}="">`).join('');
  const xml = prefix + text.slice(startIndex, endIndex);

  const nodes = selectParser(xml).parse(`${xml}<${END_MARKER_TAG}/>`);
  const openTags = findOpenTags(nodes);

  // Validating every slice would double the time. A tag that is missing from a slice in between
  // changes `openTags`, so the last slice fails for it.
  if (endIndex === text.length) {
    assertWellFormed(xml);
  } else if (startIndex === 0) {
    assertWellFormed(xml + openTags.reduce((suffix, tagName) => `</${tagName}>${suffix}`, ''));
  }
  return {endIndex, openTags, nodes};
}
