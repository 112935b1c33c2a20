import type { CompileInputs, OfficePart, SampleInputs } from '../types';

const UNBUILT: OfficePart = { shards: {}, report: [], breviaryId: () => '' };

export function compileOffice(_inputs: CompileInputs): OfficePart {
  return UNBUILT;
}

export function sampleOffice(_inputs: SampleInputs): OfficePart {
  return UNBUILT;
}
