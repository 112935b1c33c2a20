import type { PackInfo } from '../types/pack';
import { useContent } from './useContent';

export function usePackInfo(): PackInfo | undefined {
  return useContent(['info'], content => content.getInfo()).data;
}
