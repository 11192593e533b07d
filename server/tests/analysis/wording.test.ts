import { describe, expect, test } from 'vitest';
import { findInterpretiveTerms } from '../../src/analysis/rules/interpretiveTerms.js';
import wordingCases from './wordingCases.json';

describe('findInterpretiveTerms', () => {
  test.each([
    ...wordingCases.observations.accept,
    'White veins cross the opposite face.',
    'Slate-grey, sand-sized grains surround a copper coin.',
    'The surface is chalky and marbled.',
    'Label reads "Morrison Fm, sandstone".',
    'The legend lists “Jurassic shale” and "Fault, probable".',
    'Each grain, crystal and clast lies in a foliated matrix.',
    'A vein is offset where a fold bends one bed and its lowest lamina.',
    'The core is more broken below a shallow pore.',
    'It is not possible to make out single grains.',
    'The specimen rests on a window sill beside a gold ring.',
    'Depths are written in chalk on the tray.',
    'Pea- to marble-size clasts are well rounded.',
    'Two joint sets form a diamond pattern.',
    'Ruby-red grains stand proud of a surface that is amber in colour.',
    'The weathered surface is buff; the broken one is blue-grey.',
    'Rock formation edges are in shadow.',
    'A group of hexagonal cells shares walls.',
  ])('accepts %j', (observation) => {
    expect(findInterpretiveTerms(observation)).toEqual([]);
  });

  test.each(wordingCases.observations.reject)('rejects %j', (observation) => {
    expect(findInterpretiveTerms(observation)).not.toEqual([]);
  });

  test.each([
    ['GRANITE lies on more granite.', ['granite']],
    ['Garnets stud the gneisses and porphyries.', ['garnets', 'gneisses', 'porphyries']],
    ['Quartz-rich bands hold pink K-spar.', ['quartz', 'k-spar']],
    ['Leucogranite sheets cut metasedimentary layers.', ['leucogranite', 'metasedimentary']],
    ['Ferruginous cement binds quartzitic pebbles.', ['ferruginous', 'quartzitic']],
    ['Red layers of banded iron formation alternate.', ['iron formation']],
    ['Crinoids lie beside a shark tooth.', ['crinoids', 'shark tooth']],
    ['The McKay Group caps the ridge.', ['mckay group']],
    ['The Salter and Loomis members form the cliff.', ['loomis members']],
    [
      'Mineralisation results from later fluids.',
      ['mineralisation', 'results from', 'later', 'fluids'],
    ],
    ['The beds belong to the Morrison formation.', ['belong to', 'morrison formation']],
    ['A dike intruded along the faults.', ['dike', 'intruded', 'faults']],
    ['Gravel was deposited on an unconformity.', ['deposited', 'unconformity']],
    ['The cobble is water-worn and glacially polished.', ['water-worn', 'glacially']],
    ['Bubbles were trapped as the melt cooled.', ['trapped', 'melt', 'cooled']],
    ['Jurassic beds rest on older ones.', ['jurassic', 'older']],
    ['The rock dates from 300 Ma.', ['300 ma']],
    ['Rounding suggests, and sorting indicates, a river.', ['suggests', 'indicates']],
    ['The ribs are typical of, or consistent with, a shell.', ['typical of', 'consistent with']],
    ['It is probably natural, but seems cut.', ['probably', 'seems']],
    ['Label reads "Box 4" on the basalt, above "Top".', ['basalt']],
    ['A 2" chert clast lies beside a 3" one.', ['chert']],
    ['An unclosed " does not hide limestone.', ['limestone']],
    ['Slate-grey slate splits into sheets.', ['slate']],
  ])('names the terms of %j', (observation, expectedTerms) => {
    expect(findInterpretiveTerms(observation)).toEqual(expectedTerms);
  });
});
