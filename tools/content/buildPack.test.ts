import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPack } from './buildPack';
import { builtFrom } from './pack/writePack';

const compileRealPack = jest.fn(async () => ({ isSample: false, parts: {} }));
const compileSamplePack = jest.fn(async () => ({ isSample: true, parts: {} }));

const PRESENT = [];
const MISSING = [{ id: 'bible', commit: 'abc', files: { 'ot.bzz': 'x' } }];
const ALTERED = [{ id: 'tools', commit: 'abc', files: { 'install.mjs': 'x' } }];

let parent, said;
const packKind = () => builtFrom(join(parent, 'pack'))?.split(' ')[0];
const build = (kind, manifest) =>
  buildPack({
    kind,
    folder: join(parent, 'pack'),
    sources: {
      manifest,
      localFolder: '.',
      cacheFolder: parent,
      downloadOrigin: null,
    },
    compiler: async () => ({ compileRealPack, compileSamplePack }),
    say: message => said.push(message),
  });

beforeEach(() => {
  jest.clearAllMocks();
  parent = mkdtempSync(join(tmpdir(), 'build-'));
  said = [];
});
afterEach(() => rmSync(parent, { recursive: true }));

test('an unchanged pack is not rebuilt', async () => {
  await build('real', PRESENT);
  await build('real', PRESENT);
  expect(compileRealPack).toHaveBeenCalledTimes(1);
});

test.each([
  ['ot.bzz', MISSING],
  ['install.mjs', ALTERED],
])(
  'a bad source, %s, is named and the previous pack stays',
  async (name, manifest) => {
    await build('real', PRESENT);
    await expect(build('real', manifest)).rejects.toThrow(name);
    expect(packKind()).toBe('real');
  },
);

test('without sources the app starts on the sample, saying why, until they appear', async () => {
  await build('realOrSample', MISSING);
  expect(packKind()).toBe('sample');
  expect(said[0]).toMatch(/ot\.bzz.*sample pack/);
  await build('realOrSample', PRESENT);
  expect(packKind()).toBe('real');
});

test('the sample never replaces a current real pack, nor hides an altered source', async () => {
  await build('real', PRESENT);
  await build('realOrSample', MISSING);
  await expect(build('realOrSample', ALTERED)).rejects.toThrow('install.mjs');
  expect(compileSamplePack).not.toHaveBeenCalled();
});
