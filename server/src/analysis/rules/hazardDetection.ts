import { z } from 'zod';
import { hazardSchema, type Hazard } from '../schemas.js';
import { buildTermSource, buildWordPattern, listLabelPhrases } from './termPatterns.js';

/** Bounds the search of a label that has not been validated. */
const MAX_SEARCH_LENGTH = 500;

const ORDNANCE_NAMES = buildTermSource(`
  ordnance, munition, ammunition, uxo, unexploded, artillery, grenade, bomblet, warhead, fuze,
  detonator, blasting cap, dynamite, gelignite, landmine, shell case, shell casing, cartridge,
  phosphorus, fuse`);

/** Each of these nouns has a geological meaning too, so it needs one of the qualifiers. */
const QUALIFIED_ORDNANCE = `${buildTermSource(`
  aerial, aircraft, tank, cannon, mortar, naval, military, wartime, war, ww1, ww2, wwi, wwii,
  incendiary, explosive, cluster, practice, live, corroded, rusted, rusty, iron, steel, brass,
  metal`)} ${buildTermSource('shell, bomb, round, projectile, rocket')}(?: fragments?)?$`;

const HAZARD_NAME_PATTERNS: Record<Hazard, RegExp> = {
  possible_ordnance: buildWordPattern(
    ORDNANCE_NAMES,
    QUALIFIED_ORDNANCE,
    `${buildTermSource('land, sea, naval, anti tank, anti personnel')} mine`,
    `${buildTermSource('cannonball, cannon ball, torpedo')}$`,
    '^(?:old |possible |buried )?bomb(?: fragments?| casing)?$',
  ),
  unstable_face: buildWordPattern(buildTermSource('rockfall, rock fall, rockslide, rock topple')),
  fibrous_material: buildWordPattern(
    buildTermSource(`
      asbestos, asbestiform, chrysotile, crocidolite, amosite, tremolite, actinolite,
      anthophyllite, erionite, fibrous amphibole, fibrous serpentine`),
  ),
  possible_toxic_mineral: buildWordPattern(
    buildTermSource(`
      lead, galena, cerussite, anglesite, crocoite, pyromorphite, mimetite, vanadinite, wulfenite,
      minium, bournonite, boulangerite, jamesonite, mercury, cinnabar, metacinnabar, calomel,
      arsenic, arsenate, arsenide, arsenopyrite, arsenolite, realgar, orpiment, scorodite,
      erythrite, annabergite, cobaltite, nickeline, skutterudite, lollingite, löllingite, enargite,
      antimony, stibnite, uranium, uraninite, pitchblende, autunite, torbernite, metatorbernite,
      carnotite, uranophane, thorite, thorianite, chalcanthite, greenockite, witherite,
      villiaumite`),
  ),
};

export function findLabelHazards(labels: string[]): Hazard[] {
  const phrases = labels.flatMap((label) => listLabelPhrases(label.slice(0, MAX_SEARCH_LENGTH)));
  return hazardSchema.options.filter((hazard) =>
    phrases.some((phrase) => phrase.match(HAZARD_NAME_PATTERNS[hazard])),
  );
}

const labeledSchema = z.object({ label: z.string() }).catch({ label: '' });

/** Reads the fields that can name a hazard, and ignores whatever else is missing or invalid. */
const hazardFieldsSchema = z.object({
  hazards: z.array(z.unknown()).catch([]),
  primary: labeledSchema,
  alternatives: z.array(labeledSchema).catch([]),
});

/** Takes unvalidated output, so that a run which then fails still warns the user. */
export function listOutputHazards(json: unknown): Hazard[] {
  const output = hazardFieldsSchema.safeParse(json).data;
  if (!output) return [];
  return [
    ...hazardSchema.options.filter((hazard) => output.hazards.includes(hazard)),
    ...findLabelHazards([output.primary, ...output.alternatives].map(({ label }) => label)),
  ];
}
