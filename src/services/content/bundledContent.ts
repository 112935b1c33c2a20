import { Asset } from 'expo-asset';
import { createContentRepository } from './contentRepository';
import { readAsset } from './readAsset';

const shardAssets = require.context('../../../pack', false, /\.pack$/);

/** The repository on the pack that ships with the app. */
export const bundledContent = createContentRepository(async name =>
  readAsset(Asset.fromModule(shardAssets(`./${name}.pack`))),
);
