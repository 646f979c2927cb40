export { TodaysReadings } from "./TodaysReadings";
