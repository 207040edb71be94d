/** Returns local midnight of the day `dayOffset` calendar days after `time`, also across a clock change. */
export function getDayStart(time: number, dayOffset = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

export interface DaySection<Entry> {
  key: string;
  dayStart: number;
  data: Entry[];
}

/** Splits `entries`, which are sorted by time, into one section for each local day. */
export function groupByLocalDay<Entry extends { scannedAt: number }>(entries: Entry[]): DaySection<Entry>[] {
  const sections: DaySection<Entry>[] = [];
  for (const entry of entries) {
    const dayStart = getDayStart(entry.scannedAt);
    const lastSection = sections.at(-1);
    if (lastSection?.dayStart === dayStart) lastSection.data.push(entry);
    else sections.push({ key: String(dayStart), dayStart, data: [entry] });
  }
  return sections;
}
