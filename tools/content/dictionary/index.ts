import type { CompileInputs, PackPart, SampleInputs } from '../types';

const UNBUILT: PackPart = { shards: {}, report: [] };

export function compileDictionary(_inputs: CompileInputs): PackPart {
  return UNBUILT;
}

export function sampleDictionary(_inputs: SampleInputs): PackPart {
  return UNBUILT;
}
