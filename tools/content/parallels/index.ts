import type { CompileInputs, PackPart, SampleInputs } from '../types';
import { packParallels } from './packParallels';
import { SAMPLE_PARALLELS } from './sample';

export function compileParallels({ bible }: CompileInputs): PackPart {
  return { shards: packParallels(new Map(), bible), report: [] };
}

export function sampleParallels({ bible }: SampleInputs): PackPart {
  return { shards: packParallels(SAMPLE_PARALLELS, bible), report: [] };
}
