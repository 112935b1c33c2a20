import type { CompileInputs, PackPart, SampleInputs } from '../types';

const UNBUILT: PackPart = { shards: {}, report: [] };

export function compileParallels(_inputs: CompileInputs): PackPart {
  return UNBUILT;
}

export function sampleParallels(_inputs: SampleInputs): PackPart {
  return UNBUILT;
}
