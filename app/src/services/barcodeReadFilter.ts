/** A confirmed barcode is accepted again only after it has been out of view for this long. */
const rescanDelayMs = 2500;

/** Reduces the camera's stream of reads to one confirmation for each barcode that is shown to it. */
export function createBarcodeReadFilter() {
  let previousKey: string | null = null;
  let confirmedKey: string | null = null;
  let confirmedKeySeenAt = 0;
  let isPaused = false;

  return {
    /** Returns true for the second equal read in a row, since a single frame can be misread. Then it pauses. */
    confirmRead(key: string, now: number): boolean {
      if (isPaused) return false;
      if (key === confirmedKey && now - confirmedKeySeenAt < rescanDelayMs) {
        confirmedKeySeenAt = now;
        return false;
      }
      if (key !== previousKey) {
        previousKey = key;
        return false;
      }
      confirmedKey = key;
      isPaused = true;
      return true;
    },

    /** Call when the camera starts. The last confirmed barcode is assumed to be still in view. */
    resumeReading(now: number): void {
      isPaused = false;
      previousKey = null;
      confirmedKeySeenAt = now;
    },
  };
}
