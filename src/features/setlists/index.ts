export { AddSongToSetlistSheet, AddToSetlistSheet } from "./AddToSetlistSheet";
