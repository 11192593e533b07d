// Terms that an observation must not contain, in lower case and in the singular. A space in a
// term also matches a hyphen.

function parseTerms(commaSeparatedTerms: string): string[] {
  return commaSeparatedTerms.split(',').map((term) => term.trim());
}

/** Rock and mineral names. Each is allowed in a colour term, such as "slate-grey". */
export const MATERIAL_TERMS = parseTerms(`
  agglomerate, andesite, anorthosite, aplite, basalt, carbonatite, dacite, diabase, diorite,
  dolerite, dunite, felsite, gabbro, granite, granitoid, granodiorite, ignimbrite, kimberlite,
  komatiite, lamprophyre, monzonite, norite, obsidian, pegmatite, peridotite, phonolite, porphyry,
  pumice, pyroxenite, rhyolite, scoria, syenite, tephra, tonalite, trachyte, tuff,
  arenite, argillite, arkose, bauxite, bentonite, breccia, calcarenite, calcrete, caliche, chalk,
  chert, claystone, coal, anthracite, lignite, conglomerate, coquina, diamictite, diatomite,
  dolostone, evaporite, flint, grainstone, graywacke, greywacke, gritstone, ironstone, laterite,
  limestone, loess, marl, micrite, mudrock, mudstone, oolite, packstone, peat, phosphorite,
  puddingstone, radiolarite, rock salt, sandstone, shale, siltstone, tillite, travertine, tufa,
  turbidite, wacke, wackestone, iron formation, boulder clay, till,
  amphibolite, blueschist, cataclasite, eclogite, gneiss, granulite, greenschist, greenstone,
  hornfels, marble, metasediment, migmatite, mylonite, pelite, phyllite, psammite,
  quartzite, schist, serpentinite, skarn, slate, soapstone, gossan, ore, slag,
  meteorite, chondrite, achondrite, pallasite, tektite,
  actinolite, agate, albite, amber, amethyst, amphibole, andalusite, anhydrite, apatite, aragonite,
  arsenopyrite, asbestos, augite, azurite, barite, baryte, beryl, biotite, bornite, calcite,
  carbonate, cassiterite, chalcedony, chalcopyrite, chlorite, chromite, chrysocolla, chrysotile,
  cinnabar, citrine, cordierite, corundum, diamond, diopside, dolomite, emerald, epidote, feldspar,
  fluorite, galena, garnet, glauconite, glaucophane, goethite, graphite, gypsum, haematite, halite,
  hematite, hornblende, ilmenite, iron oxide, jade, jadeite, jasper, kaolinite, kyanite,
  labradorite, limonite, magnetite, malachite, manganese oxide, marcasite, mica, microcline,
  molybdenite, muscovite, native copper, native gold, native mercury, native silver, gold nugget,
  nepheline, olivine, opal, orpiment, orthoclase, plagioclase, pyrite, pyroxene, pyrrhotite, quartz,
  realgar, ruby, rutile, sanidine, sapphire, selenite, sericite, serpentine, siderite, silica,
  sillimanite, sodalite, sphalerite, spinel, staurolite, stibnite, sulfide, sulfur, sulphide,
  sulphur, talc, topaz, tourmaline, tremolite, uraninite, wollastonite, zeolite, zircon, k spar,
  almandine, ankerite, clinopyroxene, illite, montmorillonite, smectite, specularite`);

/** Adjectives that assert a rock type or a composition. */
const COMPOSITION_TERMS = parseTerms(`
  andesitic, arkosic, basaltic, calcareous, carbonaceous, cherty, conglomeratic, dioritic,
  dolomitic, feldspathic, felsic, gabbroic, gneissic, granitic, mafic, micaceous, oolitic,
  pegmatitic, pyritic, quartzose, rhyolitic, siliceous, tuffaceous, ultramafic, argillaceous,
  bituminous, calcitic, chloritic, coaly, dacitic, doleritic, ferruginous, glauconitic, graphitic,
  haematitic, hematitic, limonitic, migmatitic, mylonitic, quartzitic, silicified, dolomitised,
  dolomitized, serpentinised, serpentinized`);

const FOSSIL_TERMS = parseTerms(`
  ammonite, ammonoid, belemnite, bivalve, blastoid, brachiopod, bryozoa, bryozoan, cephalopod,
  conodont, coprolite, coral, crinoid, dinosaur, echinoderm, echinoid, favosites, foraminifer,
  foraminifera, fossil, fossiliferous, fossilised, fossilized, fusulinid, gastropod, graptolite,
  hexagonaria, mollusc, mollusk, nautiloid, nummulite, ostracod, petoskey, petrified, rudist,
  stromatolite, stromatoporoid, trilobite, archaeocyath, calamites, cruziana, lepidodendron,
  orthoceras, shark teeth, shark tooth, skolithos, thalassinoides, corallite, plant remains`);

const ORIGIN_TERMS = parseTerms(`
  igneous, sedimentary, metamorphic, metamorphism, metamorphosed, volcanic, plutonic, magma,
  magmatic, lava, pyroclastic, erupted, eruption, extruded, extrusive, intrude, intruded,
  intruding, intrusion, intrusive, dike, dyke, sill, pluton, batholith, xenolith, phenocryst,
  porphyroblast, chilled margin, hydrothermal, crystallised, crystallized, recrystallised,
  recrystallized, precipitated, diagenetic, deposit, deposited, deposition, depositional,
  laid down, fluvial, alluvial, aeolian, eolian, glacial, marine, lacustrine, deltaic, varve,
  varved, bioturbated, bioturbation, palaeosol, paleosol, palaeocurrent, paleocurrent, fault,
  faulted, faulting, thrust, shear zone, tectonic, anticline, syncline, unconformity,
  unconformable, unconformably, disconformity, nonconformity, anticlinal, synclinal, slickenside,
  compression, tectonically, hydrothermally, glacially, glacier, moraine, eroded, erosion,
  erosional, transported, water worn, waterworn, burrow, burrowed, cooled, cooling, melt, melted,
  molten, injected, injection, fusion crust, regmaglypt, sedimentation, mineralisation,
  mineralization, mineralised, mineralized, leucosome, melanosome, ooid, graben, horst, earthquake,
  oxidation`);

const AGE_TERMS = parseTerms(`
  hadean, archaean, archean, proterozoic, paleoproterozoic, palaeoproterozoic, mesoproterozoic,
  neoproterozoic, ediacaran, precambrian, phanerozoic, palaeozoic, paleozoic, cambrian, ordovician,
  silurian, devonian, carboniferous, mississippian, pennsylvanian, permian, mesozoic, triassic,
  jurassic, cretaceous, cenozoic, tertiary, palaeogene, paleogene, palaeocene, paleocene, eocene,
  oligocene, neogene, miocene, pliocene, quaternary, pleistocene, holocene, million year,
  billion year, years old, ancient, older, oldest, younger, youngest, predate, postdate, eoarchean,
  paleoarchean, mesoarchean, neoarchean, siderian, rhyacian, orosirian, statherian, calymmian,
  ectasian, stenian, tonian, cryogenian`);

const INFERENCE_TERMS = parseTerms(`
  suggest, suggested, suggesting, suggestive, indicate, indicated, indicating, indicative, imply,
  implied, implying, typical of, characteristic of, diagnostic of, consistent with, evidence of,
  probable, probably, likely, possible, possibly, presumably, perhaps, may be, might be, could be,
  appear to be, appears to be, interpreted, formed by, formed from, caused by, produced by,
  result of, resulting from, unlikely, maybe, seem, typically, formed in, formed when,
  formed during, result from, results from, derived from, created by`);

export const INTERPRETIVE_TERMS = [
  ...MATERIAL_TERMS,
  ...COMPOSITION_TERMS,
  ...FOSSIL_TERMS,
  ...ORIGIN_TERMS,
  ...AGE_TERMS,
  ...INFERENCE_TERMS,
];

/** A term still interprets after one of these, as in "metabasalt". */
export const TERM_PREFIXES = parseTerms('leuco, meta, micro, ortho, para');

/** A material name followed by one of these describes appearance only. */
export const APPEARANCE_SUFFIXES = parseTerms(`
  black, blue, brown, gray, green, grey, orange, pink, purple, red, white, yellow, colored,
  coloured, shaped, sized, color, colour, in color, in colour, shape, size`);

/** Other phrases that contain an interpretive term and still only describe. */
export const DESCRIPTIVE_PHRASES = parseTerms(`
  coral pink, coral red, chalk mark, graphite pencil, diamond symbol, diamond pattern,
  written in chalk, marked in chalk, window sill, not possible`);
