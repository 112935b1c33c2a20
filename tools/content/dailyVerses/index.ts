import type { CompileInputs, DailyVersesPart, SampleInputs } from '../types';

const UNBUILT: DailyVersesPart = {
  shards: {},
  report: [],
  dailyVerseRef: () => null,
};

export function compileDailyVerses(_inputs: CompileInputs): DailyVersesPart {
  return UNBUILT;
}

export function sampleDailyVerses(_inputs: SampleInputs): DailyVersesPart {
  return UNBUILT;
}
