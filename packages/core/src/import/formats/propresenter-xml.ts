import { decodeBase64, decodeBytes } from "../parsers/bytes";
import { convertRtfToText } from "../parsers/rtf";
import { expandSectionCode } from "../parsers/section-codes";
import { convertSlideGroup } from "../parsers/slide-groups";
import {
  findElement,
  findElements,
  getNodeText,
  getRootName,
  parseXml,
  type XmlElement,
} from "../parsers/xml";
import { joinValues, type SongFormat, type SourceSection, type SourceSong } from "../song-format";

/** The RTF is base64, in an attribute up to version 5 and in a child element in version 6. */
function readTextElement(element: XmlElement): string {
  const findString = (name: string): string =>
    getNodeText(
      findElements(element, "nsstring").find(({ attributes }) => attributes.rvxmlivarname === name),
    );
  const rtfData = element.attributes.rtfdata ?? findString("RTFData");
  return rtfData
    ? convertRtfToText(decodeBytes(decodeBase64(rtfData)))
    : decodeBytes(decodeBase64(findString("PlainText")), "utf-8");
}

function readSlides(parent: XmlElement): SourceSection[] {
  return findElements(parent, "rvdisplayslide").map((slide) => ({
    label: slide.attributes.label ?? "",
    text: joinValues(findElements(slide, "rvtextelement").map(readTextElement), "\n"),
  }));
}

function readOrder(presentation: XmlElement, groups: readonly XmlElement[]): string {
  const namesById = new Map(groups.map(({ attributes }) => [attributes.uuid, attributes.name]));
  return findElements(findElement(presentation, "rvsongarrangement"), "nsstring", "nsmutablestring")
    .map((id) =>
      namesById.get(id.attributes["serialization-native-value"] ?? getNodeText(id).trim()),
    )
    .flatMap((name) => (name ? [expandSectionCode(name)] : []))
    .join(", ");
}

function readSong(text: string): SourceSong {
  const presentation = findElement(parseXml(text), "rvpresentationdocument");
  if (!presentation) throw new Error("XML has no <RVPresentationDocument> element");
  const { attributes } = presentation;
  const groups = findElements(presentation, "rvslidegrouping");
  return {
    metadata: {
      title: attributes.cclisongtitle,
      artist: joinValues(
        [attributes.author, attributes.ccliauthor, attributes.artist, attributes.ccliartistcredits],
        "|",
      ),
      copyright: joinValues(
        [attributes.cclicopyrightinfo, attributes.cclicopyrightyear, attributes.cclipublisher],
        " ",
      ),
      // Versions 4 and 5 store the song number under the name of the licence number.
      ccli: attributes.cclisongnumber ?? attributes.cclilicensenumber,
      x_order: readOrder(presentation, groups),
    },
    sections: (groups.length > 0 ? groups : [presentation]).flatMap((group) =>
      convertSlideGroup(group.attributes.name ?? "", readSlides(group)),
    ),
  };
}

export const proPresenterXmlFormat: SongFormat<string> = {
  name: "ProPresenter 4-6",
  matchesContent: (text) => getRootName(text) === "rvpresentationdocument",
  readSongs: (text) => [readSong(text)],
};
