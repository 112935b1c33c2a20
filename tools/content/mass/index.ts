import type { CompileInputs, MassPart, SampleInputs } from '../types';

const UNBUILT: MassPart = {
  shards: {},
  report: [],
  lectionaryId: () => '',
  missalId: () => '',
};

export function compileMass(_inputs: CompileInputs): MassPart {
  return UNBUILT;
}

export function sampleMass(_inputs: SampleInputs): MassPart {
  return UNBUILT;
}
