import {XMLParser} from 'fast-xml-parser';

// A node is `{TAG_NAME: childNodes, ':@': attributes}` or `{'#text': text}`.
const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
const MAX_NESTING_DEPTH = 100;

/** Creates a parser that keeps document order and leaves every value a string. */
export function createXmlParser(options) {
  return new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
    // Without this option, numeric character references stay undecoded.
    htmlEntities: true,
    jPath: false,
    maxNestedTags: MAX_NESTING_DEPTH,
    ...options,
  });
}

const contentParser = createXmlParser();

/** Returns the tag name of an element, or `#text` for a text node. */
export function getTagName(node) {
  return Object.keys(node).find(key => key !== ATTRIBUTES_KEY);
}

/** Returns the attributes of an element by name. */
export function getAttributes(node) {
  return node[ATTRIBUTES_KEY] ?? {};
}

/** Returns the elements named `tagName` among `nodes`. */
export function filterElements(nodes, tagName) {
  return nodes.filter(node => node[tagName] !== undefined);
}

/** Returns the unparsed content of a stop node's `childNodes`. */
export function getUnparsedContent(childNodes) {
  return childNodes[0][TEXT_KEY];
}

/** Returns the nodes of the unparsed `content` of a stop node. */
export function parseContent(content) {
  return contentParser.parse(`<content>${content}</content>`)[0].content;
}

/** Returns the concatenated text of the text nodes among `nodes`. */
export function joinText(nodes) {
  return nodes.map(node => node[TEXT_KEY] ?? '').join('');
}

/** Returns the trimmed text of the first element named `tagName`, or '' if there is none. */
export function findText(nodes, tagName) {
  const [element] = filterElements(nodes, tagName);
  return element ? joinText(element[tagName]).trim() : '';
}
