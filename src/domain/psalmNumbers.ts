const PSALMS = 150;

/** The Hebrew psalms that hold a Vulgate psalm's verses. */
export function hebrewPsalmNumbers(vulgate: number): number[] {
  if (vulgate <= 8 || vulgate >= 148) return [vulgate];
  if (vulgate === 9) return [9, 10];
  if (vulgate === 113) return [114, 115];
  if (vulgate === 115) return [116];
  if (vulgate === 114) return [116];
  return [Math.min(vulgate + 1, 147)];
}

/** Where the Vulgate's second part of a divided psalm begins in the Hebrew one. */
const SECOND_HALF: Record<number, number | undefined> = { 116: 10, 147: 12 };
/** The verses that come before a Hebrew psalm in the Vulgate psalm that joins two. */
const VERSES_BEFORE: Record<number, number | undefined> = { 10: 21, 115: 8 };

/** A verse of a Hebrew-numbered psalm as this Bible's psalm and verse. */
export function fromHebrewPsalm(
  psalm: number,
  verse: number,
): [psalm: number, verse: number] {
  const secondHalf = SECOND_HALF[psalm];
  if (secondHalf) {
    const first = psalm === 116 ? 114 : 146;
    return verse < secondHalf
      ? [first, verse]
      : [first + 1, verse - secondHalf + 1];
  }
  for (let vulgate = psalm - 2; vulgate <= PSALMS; vulgate++) {
    if (hebrewPsalmNumbers(vulgate).includes(psalm))
      return [vulgate, verse + (VERSES_BEFORE[psalm] ?? 0)];
  }
  return [psalm, verse];
}
