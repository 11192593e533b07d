import { z } from 'zod';
import { hazardSchema, type Hazard } from '../schemas.js';
import { buildTermSource, buildWordPattern, listLabelPhrases } from './termPatterns.js';
import { APPEARANCE_SUFFIXES } from './vocabulary.js';

/** Bounds the search of a label that has not been validated. */
const MAX_SEARCH_LENGTH = 500;

/** These give a colour or a chemistry, and name no hazardous material. */
const DESCRIPTIVE_PATTERN = buildWordPattern(
  `\\w+-${buildTermSource(APPEARANCE_SUFFIXES)}`,
  buildTermSource('lead grey, lead gray, phosphorus rich, phosphorus bearing'),
);

const ORDNANCE_NAMES = buildTermSource(`
  ordnance, munition, ammunition, uxo, unexploded, artillery, grenade, bomblet, warhead, fuze,
  detonator, blasting cap, dynamite, gelignite, landmine, shell case, shell casing, cartridge,
  phosphorus, fuse, shrapnel, armour piercing, armor piercing, howitzer, depth charge,
  demolition charge, explosive charge, explosive device, land mine, sea mine, naval mine,
  anti tank mine, anti personnel mine, marine flare, signal flare, distress flare`);

/** Each of these nouns has a geological meaning too, so it needs one of the qualifiers. */
const AMBIGUOUS_NOUN = buildTermSource('shell, bomb, round, projectile, rocket');
const WAR_QUALIFIER = buildTermSource('military, wartime, war, ww1, ww2, wwi, wwii');
const TYPE_QUALIFIER = buildTermSource(`
  aerial, aircraft, tank, cannon, mortar, naval, mills, smoke, incendiary, explosive, cluster,
  practice, live, corroded, rusted, iron, steel, brass, metal`);
const PART_NAME = buildTermSource('fragment, casing, case, body, base, nose, tail, fin');

const HAZARD_NAME_PATTERNS: Record<Hazard, RegExp> = {
  possible_ordnance: buildWordPattern(
    ORDNANCE_NAMES,
    `(?:${WAR_QUALIFIER}(?:[ -]\\w+){0,3}|${TYPE_QUALIFIER}) ${AMBIGUOUS_NOUN}(?: ${PART_NAME})*$`,
    `^(?:(?:an?|old|possible|buried|rusty) )*bombs?(?: ${PART_NAME})*$`,
    // "Rusty" is also a colour, so "rusty shell fragments" are fossils.
    `rusty ${AMBIGUOUS_NOUN}$`,
    `${buildTermSource('cannonball, cannon ball, torpedo, explosive')}$`,
  ),
  unstable_face: buildWordPattern(buildTermSource('rockfall, rock fall, rockslide, rock topple')),
  fibrous_material: buildWordPattern(
    buildTermSource(`
      asbestos, asbestiform, chrysotile, crocidolite, amosite, tremolite, actinolite,
      anthophyllite, erionite, amianthus`),
    `fibrous ${buildTermSource(`
      amphibole, serpentine, antigorite, riebeckite, glaucophane, grunerite, cummingtonite,
      richterite, winchite`)}`,
  ),
  possible_toxic_mineral: buildWordPattern(
    buildTermSource(`
      lead, galena, cerussite, anglesite, crocoite, pyromorphite, mimetite, vanadinite, wulfenite,
      minium, bournonite, boulangerite, jamesonite, mercury, cinnabar, metacinnabar, calomel,
      arsenic, arsenate, arsenide, arsenopyrite, arsenolite, realgar, orpiment, scorodite,
      erythrite, annabergite, cobaltite, nickeline, skutterudite, lollingite, löllingite, enargite,
      antimony, stibnite, uranium, uraninite, pitchblende, autunite, torbernite, metatorbernite,
      carnotite, uranophane, thorite, thorianite, chalcanthite, greenockite, witherite,
      villiaumite, galenite, leadhillite, linarite, mispickel, niccolite, adamite, olivenite,
      proustite, tennantite, coffinite, tyuyamunite, arsenical, arsenian, antimonial, plumbian,
      mercurian, uraniferous, uranyl, radioactive`),
  ),
};

export function findLabelHazards(labels: string[]): Hazard[] {
  const phrases = labels
    .flatMap((label) => listLabelPhrases(label.slice(0, MAX_SEARCH_LENGTH)))
    .flatMap((phrase) => phrase.replace(DESCRIPTIVE_PATTERN, '…').split(/ or /i));
  return hazardSchema.options.filter((hazard) =>
    phrases.some((phrase) => phrase.match(HAZARD_NAME_PATTERNS[hazard])),
  );
}

/** The prompt asks for this form. The rest of a comparison is prose, where "lead" can be a verb. */
const COMPARISON_LABEL_PATTERN = /(?<=\b(?:could|may|might) be )[^.;]+/gi;

const labeledSchema = z.object({ label: z.string() }).catch({ label: '' });

/** Reads the fields that can name a hazard, and ignores whatever else is missing or invalid. */
const hazardFieldsSchema = z.object({
  hazards: z.array(z.unknown()).catch([]),
  primary: labeledSchema,
  alternatives: z.array(labeledSchema).catch([]),
  comparison: z.string().catch(''),
});

/** Takes unvalidated output, so that a run which then fails still warns the user. */
export function listOutputHazards(json: unknown): Hazard[] {
  const output = hazardFieldsSchema.safeParse(json).data;
  if (!output) return [];
  return [
    ...hazardSchema.options.filter((hazard) => output.hazards.includes(hazard)),
    ...findLabelHazards([output.primary, ...output.alternatives].map(({ label }) => label)),
    ...findLabelHazards(output.comparison.match(COMPARISON_LABEL_PATTERN) ?? []),
  ];
}
