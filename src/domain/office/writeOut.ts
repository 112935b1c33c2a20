import type {
  BareSection,
  Hour,
  HourStep,
  OfficeSection,
} from '../../types/office';
import type { Alternative, Block } from '../../types/text';
import { OUR_FATHER } from '../commonPrayers';
import { blocksText } from '../richText';
import {
  AMEN,
  dismissalOf,
  GLORIA,
  INVITATORY_VERSE,
  isHingeHour,
  LET_US_PRAY,
} from './formulas';

const antiphonBlock = (text: string, label = 'Ant.'): Block => ({
  kind: 'antiphon',
  label,
  text,
});

/** General Instruction 34: the antiphon opens the psalm and follows each stanza. */
function invitatoryBlocks(psalm: Block[], antiphon: string): Block[] {
  const refrain = antiphonBlock(antiphon);
  return [
    ...INVITATORY_VERSE,
    refrain,
    ...[...psalm, GLORIA].flatMap(block =>
      block.kind === 'stanza' ? [block, refrain] : [block],
    ),
  ];
}

/** General Instruction 123: the antiphon, the psalm, the Gloria and the antiphon again. */
function sungBlocks(
  { blocks, hasOwnDoxology }: BareSection,
  before: Block[],
  after: Block[],
): Block[] {
  return [...before, ...blocks, ...(hasOwnDoxology ? [] : [GLORIA]), ...after];
}

/** The lesser hours may say all their psalms under one antiphon (General Instruction 122). */
function psalmSection(
  step: HourStep,
  psalmody: HourStep[],
  hour: Hour,
): Pick<OfficeSection, 'heading' | 'blocks'> {
  const { section, antiphon = '' } = step;
  const place = psalmody.indexOf(step) + 1;
  const isLesser = hour !== 'readings' && !isHingeHour(hour);
  const isShared =
    isLesser && psalmody.every(other => other.antiphon === antiphon);
  const said = [antiphonBlock(antiphon, isShared ? 'Ant.' : `Ant. ${place}`)];
  return {
    heading: psalmody.length > 1 ? `Salmodia ${place}` : 'Salmodia',
    blocks: sungBlocks(
      section,
      isShared && place > 1 ? [] : said,
      isShared && place < psalmody.length ? [] : said,
    ),
  };
}

/** General Instruction 193: the response follows each intercession, which ends where the next begins. */
function intercessionBlocks([lead, response, ...rest]: Block[]): Block[] {
  return [
    lead,
    response,
    ...rest.flatMap((block, i) =>
      block.kind === 'rubric' || rest[i + 1]?.kind === 'petition'
        ? [block]
        : [block, response],
    ),
  ];
}

function blocksOf({ section, antiphon }: HourStep, hour: Hour): Block[] {
  const { key, blocks } = section;
  if (antiphon) {
    const said = [antiphonBlock(antiphon)];
    return key === 'invitatory'
      ? invitatoryBlocks(blocks, antiphon)
      : sungBlocks(section, said, said);
  }
  switch (key) {
    case 'intercessions':
      return intercessionBlocks(blocks);
    case 'ourFather':
      return [...blocks, { kind: 'stanza', lines: OUR_FATHER }];
    case 'closingPrayer':
      // After the Our Father the collect follows at once (General Instruction 53).
      return [
        ...(isHingeHour(hour) ? [] : [LET_US_PRAY]),
        ...blocks,
        AMEN,
        ...dismissalOf(hour),
      ];
    default:
      return blocks;
  }
}

/** A hymn is known by its first line. The opening that replaces the invitatory cites no psalm. */
function alternativeOf({ key, heading, blocks }: BareSection): Alternative {
  const [firstLine] = blocksText(blocks).split('\n');
  return key === 'hymn'
    ? { label: `O bien: ${firstLine.replace(/[,;:.]$/, '')}`, blocks }
    : { label: heading, source: null, blocks };
}

/** An hour with every word in the order said, so that no one scrolls back or recalls from memory. */
export function writeOut(hour: Hour, steps: HourStep[]): OfficeSection[] {
  const psalmody = steps.filter(
    ({ section, antiphon }) => section.key === 'psalm' && antiphon,
  );
  return steps.map(step => {
    const { hasOwnDoxology: _, ...section } = step.section;
    return {
      ...section,
      ...(psalmody.includes(step)
        ? psalmSection(step, psalmody, hour)
        : { blocks: blocksOf(step, hour) }),
      ...(step.others?.length && {
        alternatives: step.others.map(alternativeOf),
      }),
    };
  });
}
