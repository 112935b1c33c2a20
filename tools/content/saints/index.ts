import type { CompileInputs, SaintsPart, SampleInputs } from '../types';

const UNBUILT: SaintsPart = { shards: {}, report: [], saintIds: () => [] };

export function compileSaints(_inputs: CompileInputs): SaintsPart {
  return UNBUILT;
}

export function sampleSaints(_inputs: SampleInputs): SaintsPart {
  return UNBUILT;
}
