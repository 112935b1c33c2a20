import { createContentRepository } from '../../src/services/content/contentRepository';
import { folderShardSource } from '../../src/services/content/folderShardSource';

/** The pack that the export was made from, for what a screen should show. */
export const content = createContentRepository(folderShardSource('pack'));
export const dayOf = date => content.getDay(date, 'es');
