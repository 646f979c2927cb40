export const BAND_SERVICE_UUID = "8f1d6a40-52c7-4b7e-9a3e-6c0b5e27d911";
/** Members write packets to it and receive the host's packets as its notifications. */
export const PACKET_CHARACTERISTIC_UUID = "8f1d6a41-52c7-4b7e-9a3e-6c0b5e27d911";

/**
 * An Android host advertises this tag as manufacturer data, under the id that belongs to no
 * company. The peripheral library would advertise the service UUID twice and exceed 31 bytes.
 */
export const MANUFACTURER_ID = 0xffff;
export const MANUFACTURER_TAG = "WMB-band";
