import { Parser } from "htmlparser2";
import { createTimeSlicer } from "../../async/time-slicer";

/** Element and attribute names are in lower case and keep their namespace prefix. */
export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  readonly children: XmlNode[];
}

export type XmlNode = XmlElement | string;

/** Bounds the recursion of every function that walks a tree. */
const MAX_ELEMENT_DEPTH = 256;
const DOCUMENT_CHUNK_LENGTH = 16_384;

interface TreeBuilder {
  readonly writeText: (text: string) => void;
  /** Returns the nameless document node. Throws when `fullText` is truncated XML. */
  readonly finishTree: (fullText: string) => XmlElement;
}

function createTreeBuilder(language: "xml" | "html"): TreeBuilder {
  const xmlMode = language === "xml";
  const root: XmlElement = { name: "", attributes: {}, children: [] };
  const openElements = [root];
  const appendNode = (node: XmlNode): void =>
    void openElements[openElements.length - 1]!.children.push(node);
  const parser = new Parser(
    {
      onopentag: (name, attributes) => {
        const element = { name, attributes, children: [] };
        appendNode(element);
        if (openElements.push(element) > MAX_ELEMENT_DEPTH)
          throw new Error(`element depth exceeds ${MAX_ELEMENT_DEPTH}`);
      },
      ontext: appendNode,
      onclosetag: () => void openElements.pop(),
    },
    { xmlMode, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  return {
    writeText: (text) => parser.write(text),
    finishTree: (fullText) => {
      // Presentation Manager omits the root's end tag, so that alone is not taken for truncation.
      const maxOpenCount = /<\/\w+>$/.test(fullText.trimEnd().slice(-40)) ? 2 : 1;
      if (xmlMode && openElements.length > maxOpenCount)
        throw new Error(`XML ends inside <${openElements[1]!.name}>`);
      parser.end();
      return root;
    },
  };
}

/** Parses the XML of one song or record. Throws when it is truncated. */
export function parseXml(text: string): XmlElement {
  const builder = createTreeBuilder("xml");
  builder.writeText(text);
  return builder.finishTree(text);
}

/** Parses markup that may hold a whole songbook, in time slices. Throws when XML is truncated. */
export async function parseDocument(text: string, language: "xml" | "html"): Promise<XmlElement> {
  const builder = createTreeBuilder(language);
  const yieldIfDue = createTimeSlicer();
  for (let offset = 0; offset < text.length; offset += DOCUMENT_CHUNK_LENGTH) {
    builder.writeText(text.slice(offset, offset + DOCUMENT_CHUNK_LENGTH));
    await yieldIfDue();
  }
  return builder.finishTree(text);
}

/** Returns the lower-case name of the root element, or an empty string when `text` is not markup. */
export function getRootName(text: string): string {
  const head = text.slice(0, 4096).trimStart();
  if (!head.startsWith("<")) return "";
  const markup = head.replace(/<!--[^]*?-->|<[?!][^<>]*>/g, "").trimStart();
  return /^<([a-z][\w:.-]*)[\s/>]/i.exec(markup)?.[1]?.toLowerCase() ?? "";
}

/** Returns the markup of each `name` element, so that a large file is parsed record by record. */
export function splitRecords(text: string, name: string): string[] {
  return text.split(new RegExp(`(?=<${name}[\\s>])`, "i")).slice(1);
}

/** Returns the outermost descendants of `parent` with one of `names`, in document order. */
export function findElements(parent: XmlElement | undefined, ...names: string[]): XmlElement[] {
  const matches: XmlElement[] = [];
  function visitNode(node: XmlNode): void {
    if (typeof node === "string") return;
    if (names.includes(node.name)) matches.push(node);
    else node.children.forEach(visitNode);
  }
  parent?.children.forEach(visitNode);
  return matches;
}

export function findElement(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  for (const child of parent?.children ?? []) {
    if (typeof child === "string") continue;
    const match = child.name === name ? child : findElement(child, name);
    if (match) return match;
  }
  return undefined;
}

/** Returns the text inside `node`. `replaceElement` may return the text that an element stands for. */
export function getNodeText(
  node: XmlNode | undefined,
  replaceElement?: (element: XmlElement) => string | undefined,
): string {
  if (typeof node !== "object") return node ?? "";
  return (
    replaceElement?.(node) ??
    node.children.map((child) => getNodeText(child, replaceElement)).join("")
  );
}

/** Returns the trimmed text of the first `name` element, or an empty string. */
export function findText(parent: XmlElement | undefined, name: string): string {
  return getNodeText(findElement(parent, name)).trim();
}

export function findTexts(parent: XmlElement | undefined, ...names: string[]): string[] {
  return findElements(parent, ...names).map((element) => getNodeText(element).trim());
}
