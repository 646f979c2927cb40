export { ChordDoubtsNotice } from "./ChordDoubtsNotice";
