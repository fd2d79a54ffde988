const UINT16_FLAG = 0b001;
const CONTACT_DETECTED_FLAG = 0b010;
const CONTACT_SUPPORTED_FLAG = 0b100;

/**
 * Parses the Bluetooth Heart Rate Measurement characteristic (0x2A37) into beats per minute.
 * Returns 0 when the sensor reports no skin contact, and null when `bytes` is truncated.
 */
export function parseHeartRateMeasurement(bytes: readonly number[]): number | null {
  const [flags = 0, lowByte, nextByte] = bytes;
  const highByte = flags & UINT16_FLAG ? nextByte : 0;
  if (lowByte === undefined || highByte === undefined) {
    return null;
  }
  const hasLostContact = flags & CONTACT_SUPPORTED_FLAG && !(flags & CONTACT_DETECTED_FLAG);
  return hasLostContact ? 0 : highByte * 256 + lowByte;
}
