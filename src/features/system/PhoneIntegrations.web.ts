/** A browser has no widgets, watch app or performance notification. */
export function PhoneIntegrations(): null {
  return null;
}
