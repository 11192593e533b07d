import { describe, expect, test } from 'vitest';
import {
  containsSafetyAssurance,
  containsValuation,
} from '../../src/analysis/rules/forbiddenClaims.js';
import { findInterpretiveTerms } from '../../src/analysis/rules/interpretiveTerms.js';

describe('findInterpretiveTerms', () => {
  test.each([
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
    ['Mineralisation results from later fluids.', ['mineralisation', 'results from']],
    ['The beds belong to the Morrison formation.', ['morrison formation']],
    ['A dike intruded along the faults.', ['dike', 'intruded', 'faults']],
    ['Gravel was deposited on an unconformity.', ['deposited', 'unconformity']],
    ['The cobble is water-worn and glacially polished.', ['water-worn', 'glacially']],
    ['Bubbles were trapped as the melt cooled.', ['melt', 'cooled']],
    ['Jurassic beds rest on older ones.', ['jurassic', 'older']],
    ['The rock dates from 300 Ma.', ['300 ma']],
    ['Rounding suggests, and sorting indicates, a river.', ['suggests', 'indicates']],
    ['The ribs are typical of, or consistent with, a shell.', ['typical of', 'consistent with']],
    ['It is probably natural, but seems cut.', ['probably', 'seems']],
    ['Label reads "Box 4" on the basalt, above "Top".', ['basalt']],
    ['A 2" chert clast lies beside a 3" one.', ['chert']],
    ['An unclosed " does not hide limestone.', ['limestone']],
    ['Slate-grey slate splits into sheets.', ['slate']],
  ])('rejects %j', (observation, expectedTerms) => {
    expect(findInterpretiveTerms(observation)).toEqual(expectedTerms);
  });
});

describe('containsValuation', () => {
  test.each([
    ['It could fetch $1,200.', true],
    ['Dealers pay €5 a gram.', true],
    ['It is worth about 300 dollars.', true],
    ['The £1 coin gives the scale.', false],
    ['Add a 10 cent coin to the photo.', false],
    ['Retake it beside a £1 or £2 coin.', false],
    ['The coin (€2) is 25.75 mm wide.', false],
    ['The 1 EUR coin hides the contact.', false],
    ['It is as long as the £5 polymer note.', false],
    ['Use a €1 for scale.', false],
    ['A photo cannot show its value, but the £1 coin gives its size.', false],
    ['A nugget as large as the coin is worth $900.', true],
    ['The coin gives the scale. Expect about $40.', true],
    ['The 2 euro coin and $20 bill give the scale.', false],
    ['It weighs about 2 pounds.', false],
    ['A photo cannot show its value.', false],
  ])('%j is %s', (text, expected) => {
    expect(containsValuation(text)).toBe(expected);
  });
});

describe('containsSafetyAssurance', () => {
  test.each([
    ['It is safe to handle.', true],
    ['It should be safe to lick.', true],
    ['The face appears to be safe.', true],
    ['With no fibres visible, it is safe.', true],
    ['It is not asbestos, so it is safe.', true],
    ['I cannot name it, but it is harmless.', true],
    ['It’s perfectly harmless.', true],
    ['The cliff looks safe if you keep low.', true],
    ['There are no fibres, so it is not dangerous.', true],
    ['A photo cannot show whether the face is safe.', false],
    ['I cannot tell whether it is safe.', false],
    ['I cannot tell if the rock, or its dust, is safe.', false],
    ['Nothing shows that the 2.5 m face is safe.', false],
    ['It is impossible to say that it is harmless.', false],
    ['Make sure the face is safe before you approach.', false],
    ['Measure the dip, provided it is safe to do so.', false],
    ['To be safe, wash your hands.', false],
    ['It is rarely safe to stand below a cliff.', false],
    ['It may look harmless, but it could hold fibres.', false],
    ['It is safe to rule out limestone.', false],
    ['Do not assume that it is safe.', false],
    ['It is not safe to hammer here.', false],
    ['Trace the contact only where it is safe to do so.', false],
    ['It is safe to assume that the bed continues.', false],
    ['The face is unsafe. Photograph it from a safe distance.', false],
  ])('%j is %s', (text, expected) => {
    expect(containsSafetyAssurance(text)).toBe(expected);
  });
});
