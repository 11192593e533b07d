/** Endings of rock and mineral names, and of the adjectives that describe them. */
const COMMON_SUFFIX_PATTERN =
  /(?<!^yosem)ites?$|(itic|ltic|clastic|morphic|phyric|liths?|form|ular|ose|blende|spar|[^r]ed|ered)$/;

/** Common first words of candidate labels that have none of those endings. */
const COMMON_WORDS = new Set(
  `aeolian agate alkali alluvial amber amethyst amphibole amygdaloidal angular anticline argillaceous
  ash asphalt augen basalt beach bedding beryl bituminous bivalve black blue blueschist bone
  boudinage brachiopod breccia brick brown bryozoan burrow calcareous calcrete carbonaceous carbonate
  chalcedony chalk channel chert cherty chevron clay claystone cleavage coal coarse colonial columnar
  concrete concretion conglomerate contact convolute coquina coral crinoid crinoidal cross crystalline
  current dark debris deltaic desiccation diabase dike dipping disconformity dolostone dome dune dyke
  en eolian epidote fault felsic ferruginous fine flint flow fluvial fold foliation fossil
  fossiliferous fractured gabbro galena garnet gastropod glacial glass gneiss gold graben gravel
  green greenschist greenstone grey greywacke gypsum horizontal horn hornfels hydrothermal igneous
  industrial iron ironstone jasper joint jointing lacustrine lava limestone load loess mafic marble
  marine marl massive metaconglomerate mica micaceous milky mud mudstone native nonconformity normal
  obsidian olivine opal petrified pillow pink plagioclase plunging porphyry puddingstone pumice
  pyroxene quartz recumbent red reverse ripple river rock rose sand sandstone sandy schist scoria
  sedimentary serpentine shale shear shelly siliceous sill siltstone silty skarn slag slate slump
  smoky soapstone strike syncline tabulate talc tectonic tension thrust tidal till tourmaline trace
  travertine trough tufa tuff unconformity upright varve vein volcanic wave white`.split(/\s+/),
);

function isCommonWord(word: string): boolean {
  return (
    COMMON_WORDS.has(word) ||
    COMMON_WORDS.has(word.replace(/s$/, '')) ||
    COMMON_SUFFIX_PATTERN.test(word)
  );
}

/**
 * Returns a sentence-case label as it is written inside a sentence: "oolitic chert", but "Petoskey
 * stone" and "Red Wall Limestone". An unknown first word may be a proper noun, so it keeps its case.
 */
export function formatInlineName(label: string): string {
  const firstWord = /^([A-Z][a-z]+)(?:[ -]\P{Lu}*)?$/u.exec(label)?.[1];
  return firstWord && isCommonWord(firstWord.toLowerCase()) ? label.toLowerCase() : label;
}

/** Returns `labels` for a list that starts a sentence or a heading: "Granite", "syenite". */
export function formatLeadingNames(labels: string[]): string[] {
  return labels.map((label, index) => (index === 0 ? label : formatInlineName(label)));
}
