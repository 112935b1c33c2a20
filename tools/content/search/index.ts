import type { CompiledBible, PackPart } from '../types';

export function compileSearch(_bible: CompiledBible): PackPart {
  return { shards: {}, report: [] }; // UNBUILT
}
